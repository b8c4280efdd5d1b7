/** The message that a starting tab posts to a waiting worker. */
export const ACTIVATION_REQUEST = 'request-activation';

/** The message that asks the active worker to download the build's deferred files. */
export const DEFERRED_CACHE_REQUEST = 'cache-deferred-files';

/** The `type` of the message that gives a tab the `path` of a tapped notification. */
export const NOTIFICATION_TAP = 'notification-tap';
