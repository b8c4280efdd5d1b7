/** Matches the pathname of an API route or of a file. Every other pathname is a screen of the web app. */
export const NON_SCREEN_PATH_PATTERN = /^\/api\/|\.\w+$/;

export const SERVICE_WORKER_PATH = '/service-worker.js';
