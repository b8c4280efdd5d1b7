import type { PickedFile } from '@/device/media/device-media';

/** Returns whether files are being dragged over the window. Only a browser receives dropped files. */
export function useFileDrop(_onDrop: (files: PickedFile[]) => unknown): boolean {
  return false;
}
