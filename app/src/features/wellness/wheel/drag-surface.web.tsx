import type { PointerEvent, ReactElement } from 'react';
import type { DragPosition, DragSurfaceProps } from './drag-surface-props';

function getPosition({ currentTarget, clientX, clientY }: PointerEvent): DragPosition {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function DragSurface({ onDragStart, onDragMove, onDragEnd, children }: DragSurfaceProps): ReactElement {
  return (
    <div
      style={{ touchAction: 'none', userSelect: 'none', cursor: 'pointer', borderRadius: '50%' }}
      onPointerDown={(event) => {
        if (!event.isPrimary || event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        onDragStart(getPosition(event));
      }}
      onPointerMove={(event) => {
        if (event.isPrimary && event.currentTarget.hasPointerCapture(event.pointerId)) onDragMove(getPosition(event));
      }}
      onLostPointerCapture={onDragEnd}
    >
      {children}
    </div>
  );
}
