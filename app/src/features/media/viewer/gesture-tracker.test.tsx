import { GestureTracker } from './gesture-tracker';
import { clampTranslation } from './zoom-geometry';

const VIEWPORT = { width: 400, height: 400 };
const CENTRE = { x: 0, y: 0 };

function createTracker() {
  return new GestureTracker((zoom) => clampTranslation(zoom, VIEWPORT, VIEWPORT));
}

function performDrag(tracker, end) {
  tracker.moveTouches([CENTRE]);
  tracker.moveTouches([end]);
  return tracker.releaseTouches(0);
}

function performTap(tracker, timeMs) {
  tracker.moveTouches([{ x: 40, y: 40 }]);
  tracker.releaseTouches(timeMs);
}

test.each([
  [{ x: -100, y: 10 }, 'next'],
  [{ x: 100, y: 10 }, 'previous'],
  [{ x: 10, y: 200 }, 'dismiss'],
  [{ x: 30, y: 0 }, null],
])('a drag to %j is the swipe %s', (end, expected) => {
  expect(performDrag(createTracker(), end)).toBe(expected);
});

test('a pinch scales by the change in distance', () => {
  const tracker = createTracker();

  tracker.moveTouches([CENTRE, { x: 50, y: 0 }]);
  tracker.moveTouches([CENTRE, { x: 100, y: 0 }]);

  expect(tracker.zoom.scale).toBe(2);
});

test('a double tap zooms in around the tapped point', () => {
  const tracker = createTracker();

  performTap(tracker, 0);
  performTap(tracker, 200);

  expect(tracker.zoom).toEqual({ scale: 2.5, x: -60, y: -60 });
});

test('two slow taps do not zoom', () => {
  const tracker = createTracker();

  performTap(tracker, 0);
  performTap(tracker, 1000);

  expect(tracker.zoom.scale).toBe(1);
});

test('while zoomed, a drag pans as far as the edge instead of swiping', () => {
  const tracker = createTracker();
  tracker.toggleZoom();

  expect(performDrag(tracker, { x: -1000, y: 0 })).toBeNull();
  expect(tracker.zoom.x).toBe(-300);
});
