/** The message that a starting tab posts to a waiting worker. */
export const ACTIVATION_REQUEST = 'request-activation';
