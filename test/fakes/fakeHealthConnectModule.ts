/** A `jest.mock` factory for react-native-health-connect that keeps the library's constants. */
export function createFakeHealthConnectModule() {
  return {
    ...jest.requireActual('react-native-health-connect'),
    aggregateRecord: jest.fn(),
    getGrantedPermissions: jest.fn(),
    getSdkStatus: jest.fn(),
    initialize: jest.fn(),
    openHealthConnectSettings: jest.fn(),
    readRecords: jest.fn(),
    requestPermission: jest.fn(),
  };
}
