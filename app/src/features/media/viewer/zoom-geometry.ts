import { clamp } from 'es-toolkit/math/clamp';
import type { PixelSize } from '@/device/media/device-media';

/** Relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** A scale around the viewport's centre, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Multiplies the scale by `factor`, leaving the content at `focus` where it is. */
export function scaleAroundPoint(zoom: Zoom, focus: Point, factor: number): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x - (focus.x - zoom.x) * ratio, y: focus.y - (focus.y - zoom.y) * ratio };
}

/** Returns the largest size with the proportions of `content` that fits in `viewport`. */
function fitInViewport(content: PixelSize, viewport: PixelSize): PixelSize {
  const scale = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Limits the translation so that the content covers as much of the viewport as it can. */
export function clampTranslation({ scale, x, y }: Zoom, content: PixelSize, viewport: PixelSize): Zoom {
  const fitted = fitInViewport(content, viewport);
  const maxX = Math.max(0, (fitted.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fitted.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
