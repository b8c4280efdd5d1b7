import type { Dimension, Scores } from '@forum/core/features/wellness/scores';
import { findDimensionAt, getScoreAt, RIM_RADIUS, type WheelPoint } from '@forum/core/features/wellness/wheel-geometry';
import { useState, type ReactElement } from 'react';
import { DragSurface } from './drag-surface';
import type { DragPosition } from './drag-surface-props';
import { WheelGraphic } from './wheel-graphic';

interface WheelInputProps {
  scores: Scores;
  diameter: number;
  onChange: (dimension: Dimension, score: number) => void;
}

/** The touched sector follows the finger continuously, and settles on its integer score when released. */
export function WheelInput({ scores, diameter, onChange }: WheelInputProps): ReactElement {
  const [drag, setDrag] = useState<{ dimension: Dimension; score: number } | null>(null);

  function toWheelPoint({ x, y }: DragPosition): WheelPoint {
    const scale = (2 * RIM_RADIUS) / diameter;
    return { x: x * scale - RIM_RADIUS, y: y * scale - RIM_RADIUS };
  }

  function dragSector(dimension: Dimension | undefined, position: DragPosition): void {
    if (!dimension) return;
    const score = getScoreAt(dimension, toWheelPoint(position));
    setDrag({ dimension, score });
    onChange(dimension, Math.round(score));
  }

  return (
    <DragSurface
      onDragStart={(position) => dragSector(findDimensionAt(toWheelPoint(position)), position)}
      onDragMove={(position) => dragSector(drag?.dimension, position)}
      onDragEnd={() => setDrag(null)}
    >
      <WheelGraphic
        scores={drag ? { ...scores, [drag.dimension]: drag.score } : scores}
        diameter={diameter}
        backdrop="background"
      />
    </DragSurface>
  );
}
