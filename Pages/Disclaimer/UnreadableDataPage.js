import EmptyState from '../../Components/EmptyState';
import EraseEverything from '../../Components/EraseEverything';
import PillButton from '../../Components/PillButton';
import Screen from '../../Components/Screen';
import { useProfiles } from '../../Context/ProfilesContext';

const MESSAGES = {
  newer: 'They were saved by a newer version of the app. Update the app to open them.',
  unreadable: 'Nothing has been changed or written over. Try again, or restart the phone.',
};

export default function UnreadableDataPage() {
  const { problem, reload } = useProfiles();
  return (
    <Screen title="Your data">
      <EmptyState
        icon="database-alert-outline"
        title="Your profiles cannot be opened"
        message={MESSAGES[problem]}
      >
        <PillButton label="Try again" onPress={reload} />
        <EraseEverything />
      </EmptyState>
    </Screen>
  );
}
