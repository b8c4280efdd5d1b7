import { clamp } from 'es-toolkit/math/clamp';
import { DIMENSIONS, MAX_SCORE, MIN_SCORE, type Dimension } from './scores';

/** Relative to the wheel's centre, in units where the rim is at `RIM_RADIUS`. `y` increases downwards. */
export interface WheelPoint {
  x: number;
  y: number;
}

export const RIM_RADIUS = 100;
export const HUB_RADIUS = 25;

const SECTOR_ANGLE = (2 * Math.PI) / DIMENSIONS.length;
const RADIUS_PER_POINT = (RIM_RADIUS - HUB_RADIUS) / MAX_SCORE;

/** `angularOffset` is a fraction of a sector: -0.5 is its counterclockwise edge, 0 its axis and 0.5 its other edge. */
export function getSectorPoint(dimension: Dimension, angularOffset: number, radius: number): WheelPoint {
  const angle = (DIMENSIONS.indexOf(dimension) + angularOffset) * SECTOR_ANGLE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function getScoreRadius(score: number): number {
  return HUB_RADIUS + score * RADIUS_PER_POINT;
}

/** Returns the SVG path of the sector of `dimension`, filled from the centre up to `score`. */
export function buildSectorPath(dimension: Dimension, score: number): string {
  const radius = getScoreRadius(score);
  const formatCorner = (angularOffset: number): string => {
    const { x, y } = getSectorPoint(dimension, angularOffset, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return `M 0 0 L ${formatCorner(-0.5)} A ${radius} ${radius} 0 0 1 ${formatCorner(0.5)} Z`;
}

/** Returns the dimension whose sector contains `point`, or `undefined` within the hub and outside the rim. */
export function findDimensionAt({ x, y }: WheelPoint): Dimension | undefined {
  const radius = Math.hypot(x, y);
  if (radius < HUB_RADIUS || radius > RIM_RADIUS + RADIUS_PER_POINT) return undefined;
  return DIMENSIONS.at(Math.round(Math.atan2(x, -y) / SECTOR_ANGLE));
}

/** Returns the unrounded score at `point` for a drag that began in `dimension`. Past the centre it is the minimum. */
export function getScoreAt(dimension: Dimension, { x, y }: WheelPoint): number {
  const axis = getSectorPoint(dimension, 0, 1);
  if (x * axis.x + y * axis.y <= 0) return MIN_SCORE;
  return clamp((Math.hypot(x, y) - HUB_RADIUS) / RADIUS_PER_POINT, MIN_SCORE, MAX_SCORE);
}
