import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { convertToPickedFile } from '@/device/media/browser-file.web';
import type { PickedFile } from '@/device/media/device-media';

const DRAG_EVENT_NAMES = ['dragover', 'dragleave', 'drop'] as const;

export function useFileDrop(onDrop: (files: PickedFile[]) => unknown): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent): void => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    // `relatedTarget` is null only when the pointer leaves the window.
    setIsDragging(event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null));
    if (event.type === 'drop') onDrop(Array.from(event.dataTransfer.files, convertToPickedFile));
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const name of DRAG_EVENT_NAMES) window.addEventListener(name, handleDragEvent, { signal: controller.signal });
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
