import { useLayoutEffect } from 'react';
import './document.css';
import { useColors } from './theme';

const CSS_VARIABLE_COLORS = ['background', 'surface', 'primary', 'accent', 'control', 'negative'] as const;

/** Applies the theme to what the browser draws: the page background, scrollbars, pickers and focus rings. */
export function useSystemTheme(): void {
  const colors = useColors();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', 'light dark');
    for (const name of CSS_VARIABLE_COLORS) style.setProperty(`--${name}`, colors[name]);
  }, [colors]);
}
