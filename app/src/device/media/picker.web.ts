import { convertToPickedFile } from './browser-file.web';
import type { PickedFile, PickOptions } from './device-media';

const PHOTO_TYPES = 'image/*,.heic,.heif';

export function pickFiles({ allowsVideos, allowsMultiple }: PickOptions): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.multiple = allowsMultiple;
  input.accept = allowsVideos ? `${PHOTO_TYPES},video/*` : PHOTO_TYPES;
  // Safari dispatches no event to a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    const finishPicking = (): void => {
      resolve(Array.from(input.files ?? [], convertToPickedFile));
      input.remove();
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}
