// What Home does not need. It is one chunk in a browser, because Metro moves whatever two chunks share into the scripts
// that every page loads.

export { startNotifier } from '@forum/core/features/notifications/notifier';
export * as screens from './screens';
