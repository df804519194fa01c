// The stand-ins follow each library's source; neither has been compared with a phone.
import { TurboModuleRegistry } from 'react-native';
import { standInSteps } from '../../Device/steps/standInSteps';
import healthConnectSteps from '../../Device/steps/StepSource.android';
import healthKitSteps from '../../Device/steps/StepSource.ios';

const mockPhone = {};

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: jest.requireActual('react-native-health-connect/src/constants')
    .SdkAvailabilityStatus,
  getSdkStatus: async () => (mockPhone.hasStore ? 3 : 2),
  initialize: async () => (mockPhone.isStarted = true),
  async requestPermission(permissions) {
    mockPhone.prompts.push(permissions);
    return mockPhone.allows ? permissions : [];
  },
  async aggregateRecord({ recordType, timeRangeFilter }) {
    if (!mockPhone.isStarted) throw new Error('Health Connect client is not initialized');
    if (!mockPhone.allows) throw new Error('SecurityException');
    mockPhone.query = [recordType, new Date(timeRangeFilter.startTime)];
    const steps = await mockPhone.steps;
    return { COUNT_TOTAL: steps ?? 0, dataOrigins: steps === null ? [] : ['android'] };
  },
}));

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: () => mockPhone.hasStore,
  async requestAuthorization(types) {
    mockPhone.prompts.push(types);
    return true;
  },
  async queryStatisticsForQuantity(identifier, statistics, { filter, unit }) {
    mockPhone.query = [`${identifier} ${statistics}`, filter.date.startDate];
    const quantity = mockPhone.allows ? await mockPhone.steps : null;
    return quantity === null ? { sources: [] } : { sources: [], sumQuantity: { quantity, unit } };
  },
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 21, 30) });
  Object.assign(mockPhone, {
    hasStore: true,
    allows: true,
    steps: 8421.4,
    prompts: [],
    isStarted: false,
  });
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
});
afterEach(() => jest.useRealTimers());

describe.each([
  [
    'Health Connect',
    healthConnectSteps,
    'Steps',
    [{ accessType: 'read', recordType: 'Steps' }],
    'denied',
  ],
  [
    'HealthKit',
    healthKitSteps,
    'HKQuantityTypeIdentifierStepCount cumulativeSum',
    { toRead: ['HKQuantityTypeIdentifierStepCount'] },
    'granted',
  ],
])('%s', (_, source, quantity, prompt, answerToRefusal) => {
  test('sums today from local midnight, without a prompt', async () => {
    expect(await source.getToday()).toBe(8421);
    expect(mockPhone).toMatchObject({ query: [quantity, new Date(2027, 0, 6)], prompts: [] });
  });

  test('asks to read steps and nothing else', async () => {
    expect(await source.requestAccess()).toBe('granted');
    expect(mockPhone.prompts).toEqual([prompt]);
  });

  test('gives null after a refusal', async () => {
    mockPhone.allows = false;
    expect([await source.requestAccess(), await source.getToday()]).toEqual([
      answerToRefusal,
      null,
    ]);
  });

  test('tells no data from zero steps', async () => {
    mockPhone.steps = null;
    expect(await source.getToday()).toBeNull();
    mockPhone.steps = 0;
    expect(await source.getToday()).toBe(0);
  });

  test('gives up on a slow read', async () => {
    mockPhone.steps = new Promise(() => {});
    const reading = source.getToday();
    await jest.advanceTimersByTimeAsync(3000);
    expect(await reading).toBeNull();
  });

  test.each([
    ['health store', () => (mockPhone.hasStore = false)],
    ['native module, as in Expo Go', () => TurboModuleRegistry.get.mockReturnValue(null)],
  ])('is unavailable with no %s', async (__, remove) => {
    remove();
    expect([await source.requestAccess(), await source.getToday()]).toEqual(['unavailable', null]);
    expect(mockPhone.prompts).toEqual([]);
  });
});

test('the stand-in gives its number, or models a refusal', async () => {
  expect(await standInSteps(5000).getToday()).toBe(5000);
  expect(await standInSteps(null).requestAccess()).toBe('denied');
});
