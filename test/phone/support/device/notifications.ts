import type { Notifications } from '@forum/core/features/notifications/notification-platform';

/** The system's notification centre. Its prompt grants permission; `state` is what the system holds. */
export function createTestNotifications() {
  const state = { permission: 'undetermined', reminders: [], displayed: [], unhandledTapPath: undefined };
  let tapListener;

  function removeDisplayed(id) {
    state.displayed = state.displayed.filter((notification) => notification.id !== id);
  }

  const notifications = {
    getPermission: jest.fn(async () => state.permission),
    requestPermission: jest.fn(async () => {
      state.permission = 'granted';
      return state.permission;
    }),
    openSettings: jest.fn(async () => undefined),
    showNotification: jest.fn(async (notification) => {
      removeDisplayed(notification.id);
      state.displayed.push(notification);
    }),
    dismissNotification: jest.fn(async (id) => removeDisplayed(id)),
    replaceReminders: jest.fn(async (reminders) => {
      state.reminders = reminders;
    }),
    clearAll: jest.fn(async () => {
      state.reminders = [];
      state.displayed = [];
    }),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (state.unhandledTapPath) listener(state.unhandledTapPath);
      state.unhandledTapPath = undefined;
      return () => {
        tapListener = undefined;
      };
    },
  } satisfies Notifications;

  /** Before the app is rendered, this is the tap that starts it. */
  function tapNotification(path) {
    if (tapListener) tapListener(path);
    else state.unhandledTapPath = path;
  }

  return { ...notifications, state, tapNotification };
}
