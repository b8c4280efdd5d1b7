import type { VideoView } from 'expo-video';

/** A ref callback. Only a browser's player has a download control. */
export function hideDownloadControl(_view: VideoView | null): void {}
