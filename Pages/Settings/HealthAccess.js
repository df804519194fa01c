import { Platform } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import PillButton from '../../Components/PillButton';
import { useProfiles } from '../../Context/ProfilesContext';
import { useHealthAccess } from '../../Context/useHealthAccess';
import { toastProblem } from '../../Device/toast';

const SYSTEM_SETTINGS = Platform.select({
  ios: 'Settings > Privacy & Security > Health',
  android: 'Health Connect > App permissions',
  default: 'your phone’s health settings',
});
const REFUSALS = {
  denied: ['Health access was not granted', `You can allow it in ${SYSTEM_SETTINGS}.`],
  unavailable: ['No health data on this phone', 'You can still type your steps.'],
};

export default function HealthAccess() {
  const [owner] = useProfiles().profiles;
  const { permission, request, decline } = useHealthAccess();
  const isOn = permission === 'granted';

  async function grant() {
    const refusal = REFUSALS[await request()];
    if (refusal) toastProblem(...refusal);
  }

  return (
    <Panel title="Health access" icon="shoe-print">
      <AppText>
        {isOn
          ? `On. Today’s steps fill in for ${owner.name}.`
          : 'Off. The app reads no health data, and you type your steps.'}
      </AppText>
      <PillButton
        label={isOn ? 'Revoke access' : 'Grant access'}
        look="quiet"
        onPress={isOn ? decline : grant}
      />
      <AppText variant="note">The phone’s own permission is in {SYSTEM_SETTINGS}.</AppText>
    </Panel>
  );
}
