jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-secure-store', () => require('./phone').modules.secureStore);
jest.mock('expo-calendar', () => require('./phone').modules.calendar);
jest.mock('expo-location', () => require('./phone').modules.location);
jest.mock('expo-notifications', () => require('./phone').modules.notifications);
jest.mock('expo-task-manager', () => require('./phone').modules.taskManager);
jest.mock('expo-background-task', () => require('./phone').modules.backgroundTask);
jest.mock('react-native-maps', () => require('./phone').modules.maps);
