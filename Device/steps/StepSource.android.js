import { TurboModuleRegistry } from 'react-native';
import { localMidnight } from '../clock';
import { stepSourceOver } from './stepSourceOver';

/** The library, started; or null in Expo Go and on phones without Health Connect. */
async function healthConnect() {
  if (!TurboModuleRegistry.get('HealthConnect')) return null;
  const library = require('react-native-health-connect');
  const isAvailable =
    (await library.getSdkStatus()) === library.SdkAvailabilityStatus.SDK_AVAILABLE;
  return isAvailable && (await library.initialize()) ? library : null;
}

const readsSteps = ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps';

export default stepSourceOver({
  async ask() {
    const library = await healthConnect();
    if (!library) return 'unavailable';
    const granted = await library.requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
    return granted.some(readsSteps) ? 'granted' : 'denied';
  },

  async readToday() {
    const library = await healthConnect();
    // The aggregate counts a walk once, where raw records count it for the watch and the phone.
    const total = await library?.aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: localMidnight().toISOString(),
        endTime: localMidnight(1).toISOString(),
      },
    });
    // No data comes back as 0 from no origin.
    return total?.dataOrigins.length ? total.COUNT_TOTAL : null;
  },
});
