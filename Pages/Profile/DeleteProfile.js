import { useState } from 'react';
import AppText from '../../Components/AppText';
import Confirmation from '../../Components/Confirmation';
import Panel from '../../Components/Panel';
import PillButton from '../../Components/PillButton';
import { attempt } from '../../Context/attempt';
import { useProfiles } from '../../Context/ProfilesContext';
import { countRecords } from '../../Context/recordCounts';
import { counted, listed } from '../../Engine/text/phrases';

const whatGoes = ({ entries, readings, meditations, unreadable }) =>
  listed(
    [
      counted(entries, 'diary entry', 'diary entries'),
      counted(readings, 'tarot reading'),
      counted(meditations, 'meditation session'),
      unreadable > 0 && `${counted(unreadable, 'month')} that cannot be read`,
    ].filter(Boolean),
  );

export default function DeleteProfile({ profile, onDeleted }) {
  const { profiles, profile: active, appState, deleteProfile } = useProfiles();
  const [counts, setCounts] = useState(null);
  const isLast = profiles.length === 1;

  const ask = () =>
    attempt('Could not read the records', async () => setCounts(await countRecords(profile.id)));

  async function confirm() {
    setCounts(null);
    const isActive = profile.id === active.id;
    const hasSteps = profile.id === profiles[0].id && appState.healthPermission === 'granted';
    if (await deleteProfile(profile.id, { isActive, hasSteps })) onDeleted();
  }

  return (
    <Panel>
      <PillButton label="Delete profile" look="quietDanger" disabled={isLast} onPress={ask} />
      {isLast && (
        <AppText variant="note" centred>
          The last profile cannot be deleted.
        </AppText>
      )}
      {counts && (
        <Confirmation
          title={`Delete ${profile.name}?`}
          message={`This also deletes ${whatGoes(counts)}. It cannot be undone.`}
          confirmLabel="Delete"
          onCancel={() => setCounts(null)}
          onConfirm={confirm}
        />
      )}
    </Panel>
  );
}
