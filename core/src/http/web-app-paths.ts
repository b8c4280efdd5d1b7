/** Matches the pathname of an API route or of a file. Every other pathname is a screen of the web app. */
export const NON_SCREEN_PATH_PATTERN = /^\/api\/|\.\w+$/;

/** Expo puts a 32-digit content hash in the name of every bundle and asset. */
export const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export const SERVICE_WORKER_PATH = '/service-worker.js';
