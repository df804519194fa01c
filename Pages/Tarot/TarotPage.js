import { useState } from 'react';
import AppText from '../../Components/AppText';
import ChoiceField from '../../Components/form/ChoiceField';
import ListPanel from '../../Components/ListPanel';
import ListRow from '../../Components/ListRow';
import Panel from '../../Components/Panel';
import PillButton from '../../Components/PillButton';
import Segments from '../../Components/Segments';
import StackScreen from '../../Components/StackScreen';
import { useProfiles } from '../../Context/ProfilesContext';
import { changeTopic, drawSpread, useCurrentDraw } from '../../Context/tarot';
import { useToday } from '../../Context/TodayContext';
import { SPREAD_SIZES, TOPICS } from '../../Engine/tarot/spreads';
import { capitalised, counted } from '../../Engine/text/phrases';
import { drawDate } from './drawNames';
import SpreadCards from './SpreadCards';

const asOptions = (values) => values.map((value) => ({ value, label: capitalised(value) }));

export default function TarotPage({ navigation }) {
  const { profile } = useProfiles();
  const [spread, setSpread] = useState('daily');
  const [pickedTopic, setPickedTopic] = useState(TOPICS[0]);
  const reading = useCurrentDraw(profile.id, spread, useToday());
  const topic = reading?.topic ?? pickedTopic;
  const draw = () => drawSpread(profile.id, spread, topic);

  function pickTopic(next) {
    setPickedTopic(next);
    if (reading) changeTopic(reading, next);
  }

  return (
    <StackScreen title="Tarot">
      <Segments
        options={asOptions(Object.keys(SPREAD_SIZES))}
        value={spread}
        onChange={setSpread}
      />
      <Panel>
        <ChoiceField label="Topic" options={asOptions(TOPICS)} value={topic} onChange={pickTopic} />
        {reading === null && (
          <>
            <AppText>
              Hold your question in mind, then deal {counted(SPREAD_SIZES[spread], 'card')}.
            </AppText>
            <PillButton label="Shuffle and deal" icon="cards" onPress={draw} />
          </>
        )}
      </Panel>
      {reading && (
        <Panel>
          <AppText variant="note">
            {spread === 'daily'
              ? 'This card stays until midnight. The topic changes only its meaning.'
              : drawDate(reading)}
          </AppText>
          <SpreadCards reading={reading} />
          {spread !== 'daily' && (
            <PillButton label="Draw again" icon="cards" look="quiet" onPress={draw} />
          )}
        </Panel>
      )}
      <ListPanel>
        <ListRow
          icon="history"
          title="Past readings"
          onPress={() => navigation.navigate('PastDraws')}
        />
      </ListPanel>
    </StackScreen>
  );
}
