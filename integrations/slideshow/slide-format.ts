export const SLIDE_WIDTH = 1280;
export const SLIDE_HEIGHT = 720;
export const SLIDE_SECONDS = 3;

/** Slides are raw RGBA. */
export const SLIDE_CHANNEL_COUNT = 4;
