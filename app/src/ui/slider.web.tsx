import type { CSSProperties, ReactElement } from 'react';
import type { SliderProps } from './slider-props';
import { useColors } from './theme';

/** The browser's own range input, which has keyboard control. `document.css` styles it. */
export function Slider({ label, value, min, max, step = 1, color = 'primary', onChange }: SliderProps): ReactElement {
  const colors = useColors();
  const style = { color: colors[color], '--fraction': (value - min) / (max - min) } as CSSProperties;
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      step={step}
      style={style}
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
