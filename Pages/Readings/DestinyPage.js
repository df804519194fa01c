import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import BesideFigure from '../../Components/BesideFigure';
import Hanja from '../../Components/Hanja';
import Panel from '../../Components/Panel';
import TermButton from '../../Components/reading/TermButton';
import StackScreen from '../../Components/StackScreen';
import { useProfiles } from '../../Context/ProfilesContext';
import { characterName, pillarAnimal } from '../../Engine/saju/names';
import { colors, elementLooks, radius } from '../../styles/tokens';
import CycleRail from './CycleRail';
import Section from './Section';
import Sections from './Sections';
import { useSajuReading } from './useSajuReading';

function CyclesSection({ section, cycles }) {
  const [picked, setPicked] = useState(null);
  const cycle = picked ?? cycles.find(({ isCurrent }) => isCurrent);
  return (
    <Section {...section} {...(cycle && { text: cycle.text, why: cycle.why })}>
      <CycleRail cycles={cycles} selected={cycle} onSelect={setPicked} />
      {cycle && (
        <AppText variant="label">
          {pillarAnimal(cycle.pillar)} · {cycle.span}
        </AppText>
      )}
    </Section>
  );
}

export default function DestinyPage() {
  const { dayMaster } = useProfiles().chart;
  const { reading } = useSajuReading('destiny');
  const { color } = elementLooks[dayMaster.element];

  return (
    <StackScreen title="Destiny">
      <Panel>
        <BesideFigure
          figure={
            <TermButton
              label={`Your day master: ${dayMaster.hanja}, ${characterName(dayMaster)}`}
              terms={[
                ['stem', dayMaster.hanja],
                ['concept', 'dayMaster'],
              ]}
              style={[styles.emblem, { borderColor: `${color}66` }]}
            >
              <Hanja size={48} color={color}>
                {dayMaster.hanja}
              </Hanja>
            </TermButton>
          }
        >
          <AppText variant="title" tight>
            {reading.headline}
          </AppText>
          <AppText>{reading.tagline}</AppText>
        </BesideFigure>
      </Panel>
      <Sections
        sections={reading.sections}
        render={(section) =>
          section.id === 'cycles' ? (
            <CyclesSection key={section.id} section={section} cycles={reading.cycles} />
          ) : (
            <Section key={section.id} {...section} />
          )
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 80,
    height: 80,
    borderRadius: radius.row,
    borderWidth: 1,
    backgroundColor: colors.navy,
  },
});
