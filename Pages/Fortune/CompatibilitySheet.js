import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../Components/AppText';
import FactRow from '../../Components/FactRow';
import ChoiceField from '../../Components/form/ChoiceField';
import PillButton from '../../Components/PillButton';
import Paragraphs from '../../Components/reading/Paragraphs';
import ScoreRing from '../../Components/ScoreRing';
import Segments from '../../Components/Segments';
import Sheet from '../../Components/Sheet';
import { useProfiles } from '../../Context/ProfilesContext';
import { compatibility } from '../../Engine/compatibility/compatibility';
import { layout } from '../../styles/tokens';
import { SYSTEMS } from './systems';

function Comparison({ profile, others, firstSystem }) {
  const [otherId, setOtherId] = useState(others[0].id);
  const [system, setSystem] = useState(firstSystem);
  const other = others.find(({ id }) => id === otherId);
  const result = compatibility(profile, other);
  const { sides, relation, text } = result[system];

  return (
    <>
      <ChoiceField
        label={`${profile.name} and`}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={otherId}
        onChange={setOtherId}
      />
      <View style={layout.centred}>
        <ScoreRing score={result.score} name="Compatibility" />
      </View>
      <Segments options={SYSTEMS} value={system} onChange={setSystem} inPanel />
      <AppText variant="strong">
        {profile.name} is {sides[0]} and {other.name} is {sides[1]}: {relation}.
      </AppText>
      <Paragraphs text={text} />
      <AppText variant="note">
        The score is the average of two halves: your day masters in Saju, and your Sun signs.
      </AppText>
      {SYSTEMS.map(({ value, label }) => (
        <FactRow key={value} name={label} value={result[value].score} />
      ))}
    </>
  );
}

export default function CompatibilitySheet({ system, onClose }) {
  const navigation = useNavigation();
  const { profile, profiles } = useProfiles();
  const others = profiles.filter(({ id }) => id !== profile.id);
  // The sheet steps aside for the profile form, and returns with someone to compare.
  if (!useIsFocused()) return null;
  return (
    <Sheet title="Compatibility" onClose={onClose}>
      {others.length > 0 ? (
        <Comparison profile={profile} others={others} firstSystem={system} />
      ) : (
        <>
          <AppText>
            It takes two. Add a partner, a friend or a relative to compare with {profile.name}.
          </AppText>
          <PillButton
            label="Add a profile"
            icon="plus"
            onPress={() => navigation.navigate('Profile', { isCompanion: true })}
          />
        </>
      )}
    </Sheet>
  );
}
