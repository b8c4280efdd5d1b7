import type { VideoView } from 'expo-video';

/** A streamed video's URL works only inside this page, so downloading or casting it would fail. */
export function hideDownloadControl(view: VideoView | null): void {
  const element = view?.nativeRef.current as HTMLVideoElement | null | undefined;
  element?.setAttribute('controlslist', 'nodownload noremoteplayback');
}
