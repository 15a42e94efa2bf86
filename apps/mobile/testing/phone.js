/** Stand-ins for the native modules, following their types, over one state that tests can read. */
const { createElement, Component } = require('react');
const { View } = require('react-native');

const phone = {};

function resetPhone() {
  Object.assign(phone, {
    /** What the person answers when asked, and what they have answered so far. */
    answers: { calendar: true, location: true, notifications: true },
    permissions: {},
    position: null,
    calendars: [{ id: 'personal', allowsModifications: true, isPrimary: true }],
    calendarEntries: new Map(),
    notifications: [],
    scheduledTasks: new Set(),
    keychain: new Map(),
    region: null,
    lastTap: null,
  });
}
resetPhone();

const permission = (name) => ({
  get: async () => ({
    granted: phone.permissions[name] === true,
    canAskAgain: phone.permissions[name] === undefined,
  }),
  request() {
    phone.permissions[name] ??= phone.answers[name];
    return permission(name).get();
  },
});

const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

let entryCount = 0;

const calendarOf = (fields) => ({
  ...fields,
  async createEvent(details) {
    const id = `entry-${(entryCount += 1)}`;
    phone.calendarEntries.set(id, { ...details, calendarId: fields.id });
    return { id };
  },
});

const calendar = {
  getCalendarPermissions: permission('calendar').get,
  requestCalendarPermissions: permission('calendar').request,
  getDefaultCalendarSync: () => calendarOf(phone.calendars[0]),
  getCalendars: async () => phone.calendars.map(calendarOf),
  ExpoCalendarEvent: {
    async get(id) {
      if (!phone.calendarEntries.has(id)) throw new Error(`Event with id ${id} could not be found`);
      return { delete: async () => void phone.calendarEntries.delete(id) };
    },
  },
};

const location = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: permission('location').get,
  requestForegroundPermissionsAsync: permission('location').request,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () =>
    new Promise((resolve) => phone.position && resolve({ coords: phone.position })),
};

const tapListeners = new Set();

const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: permission('notifications').get,
  requestPermissionsAsync: permission('notifications').request,
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => undefined,
  getDevicePushTokenAsync: () => Promise.reject(new Error('No push service is set up')),
  scheduleNotificationAsync: async ({ content }) => void phone.notifications.push(content),
  dismissAllNotificationsAsync: async () => void (phone.notifications = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

function tapNotification(content) {
  phone.lastTap = { notification: { request: { content } } };
  tapListeners.forEach((listener) => listener(phone.lastTap));
}

const definedTasks = new Map();
const taskManager = { defineTask: (name, task) => definedTasks.set(name, task) };

const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void phone.scheduledTasks.add(name),
  unregisterTaskAsync: async (name) => void phone.scheduledTasks.delete(name),
};

const runBackgroundTasks = () =>
  Promise.all([...phone.scheduledTasks].map((name) => definedTasks.get(name)()));

class MapView extends Component {
  componentDidMount() {
    phone.region = this.props.initialRegion;
    this.props.onMapReady();
  }

  animateToRegion(region) {
    phone.region = region;
    this.props.onRegionChangeComplete(region);
  }

  render() {
    return createElement(
      View,
      { accessibilityLabel: this.props.accessibilityLabel },
      this.props.children,
    );
  }
}

const maps = { __esModule: true, default: MapView, Marker: View, Circle: View };

module.exports = {
  phone,
  resetPhone,
  tapNotification,
  runBackgroundTasks,
  modules: { secureStore, calendar, location, notifications, taskManager, backgroundTask, maps },
};
