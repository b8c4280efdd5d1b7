import { DIMENSIONS, type Scores } from '@forum/core/features/wellness/scores';
import { getSectorPoint, HUB_RADIUS, RIM_RADIUS } from '@forum/core/features/wellness/wheel-geometry';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';
import { Sector } from './sector';

const VIEW_RADIUS = RIM_RADIUS + 1;
const VIEW_BOX = [-VIEW_RADIUS, -VIEW_RADIUS, 2 * VIEW_RADIUS, 2 * VIEW_RADIUS].join(' ');

interface WheelGraphicProps {
  scores: Scores;
  diameter: number;
  /** The colour behind the wheel, which also fills the hub and the gaps between sectors. */
  backdrop: ColorName;
  /** Draws an emblem: sectors of one colour, without tracks. */
  emblemColors?: { sector: string; rim: string };
}

export function WheelGraphic({ scores, diameter, backdrop, emblemColors }: WheelGraphicProps): ReactElement {
  const colors = useColors();
  const unitsPerPoint = (2 * VIEW_RADIUS) / diameter;
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
      {!emblemColors && <Circle r={RIM_RADIUS} fill={colors.sunken} />}
      {DIMENSIONS.map((dimension) => (
        <Sector
          key={dimension}
          dimension={dimension}
          score={scores[dimension]}
          color={emblemColors?.sector ?? colors[dimension]}
        />
      ))}
      {DIMENSIONS.map((dimension) => {
        const { x, y } = getSectorPoint(dimension, 0.5, RIM_RADIUS);
        return <Line key={dimension} x2={x} y2={y} stroke={colors[backdrop]} strokeWidth={3 * unitsPerPoint} />;
      })}
      <Circle r={HUB_RADIUS} fill={colors[backdrop]} />
      <Circle r={RIM_RADIUS} fill="none" stroke={emblemColors?.rim ?? colors.control} strokeWidth={unitsPerPoint} />
    </Svg>
  );
}
