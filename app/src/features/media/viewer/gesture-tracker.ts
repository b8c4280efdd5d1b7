import { meanBy } from 'es-toolkit/math/meanBy';
import { NO_ZOOM, scaleAroundPoint, type Point, type Zoom } from './zoom-geometry';

const SWIPE_DISTANCE = 60;
const DISMISS_DISTANCE = 120;
const TAP_DISTANCE = 10;
const DOUBLE_TAP_INTERVAL_MS = 300;
const TOGGLED_SCALE = 2.5;

export type Swipe = 'previous' | 'next' | 'dismiss';

function getCentre(touches: readonly Point[]): Point {
  return { x: meanBy(touches, ({ x }) => x), y: meanBy(touches, ({ y }) => y) };
}

/** Returns the distance between the first two touches, or 1 for a single touch. */
function getSpread([first, second]: readonly Point[]): number {
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

function detectSwipe({ x, y }: Point): Swipe | null {
  if (Math.abs(x) >= Math.max(SWIPE_DISTANCE, Math.abs(y))) return x > 0 ? 'previous' : 'next';
  return y >= DISMISS_DISTANCE ? 'dismiss' : null;
}

/** Turns touches into a zoom: a pinch or double tap scales, and a drag pans when zoomed and swipes otherwise. */
export class GestureTracker {
  zoom = NO_ZOOM;
  /** The state when the number of touches last changed. */
  private anchor: { zoom: Zoom; touches: readonly Point[] } | null = null;
  private kind: 'tap' | 'drag' | 'pinch' = 'tap';
  private lastTapTimeMs = -Infinity;

  constructor(private readonly clampZoom: (zoom: Zoom) => Zoom) {}

  moveTouches(touches: readonly Point[]): void {
    if (touches.length === 0) return;
    if (this.anchor?.touches.length !== touches.length) this.anchor = { zoom: this.zoom, touches };
    const start = getCentre(this.anchor.touches);
    const current = getCentre(touches);
    if (touches.length > 1) this.kind = 'pinch';
    else if (this.kind === 'tap' && getSpread([start, current]) > TAP_DISTANCE) this.kind = 'drag';
    const { scale, x, y } = scaleAroundPoint(
      this.anchor.zoom,
      start,
      getSpread(touches) / getSpread(this.anchor.touches),
    );
    this.zoom = { scale, x: x + current.x - start.x, y: y + current.y - start.y };
  }

  /** Settles `zoom`, and returns the swipe that the gesture made, if any. */
  releaseTouches(timeMs: number): Swipe | null {
    const swipe = this.kind === 'drag' && this.zoom.scale === 1 ? detectSwipe(this.zoom) : null;
    if (this.kind === 'tap' && this.anchor) this.recordTap(getCentre(this.anchor.touches), timeMs);
    this.zoom = this.clampZoom(this.zoom);
    this.anchor = null;
    this.kind = 'tap';
    return swipe;
  }

  toggleZoom(focus: Point = NO_ZOOM): void {
    this.zoom = this.zoom.scale > 1 ? NO_ZOOM : this.clampZoom(scaleAroundPoint(NO_ZOOM, focus, TOGGLED_SCALE));
  }

  private recordTap(point: Point, timeMs: number): void {
    const isDoubleTap = timeMs - this.lastTapTimeMs <= DOUBLE_TAP_INTERVAL_MS;
    this.lastTapTimeMs = isDoubleTap ? -Infinity : timeMs;
    if (isDoubleTap) this.toggleZoom(point);
  }
}
