import StepSource from '../Device/steps/StepSource';
import { useProfiles } from './ProfilesContext';

/** Only `request` ever shows the system's prompt, and only a tap calls it. */
export function useHealthAccess() {
  const { appState, setHealthPermission } = useProfiles();
  return {
    permission: appState.healthPermission,
    decline: () => setHealthPermission('denied'),
    async request() {
      const answer = await StepSource.requestAccess();
      await setHealthPermission(answer === 'granted' ? 'granted' : 'denied');
      return answer;
    },
  };
}
