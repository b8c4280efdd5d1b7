import type { ColorName } from './tokens';

export interface SliderProps {
  /** The slider's name for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  color?: ColorName;
  onChange: (value: number) => void;
}
