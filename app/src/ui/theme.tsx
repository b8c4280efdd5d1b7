import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type ColorName, type Colors } from './tokens';

export const ColorsContext = createContext(lightColors);

/** The colour of text or an icon. */
export type Tone = ColorName | 'muted';

interface ThemeProviderProps {
  /** Defaults to the system's setting. */
  scheme?: 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  return (
    <ColorsContext value={(scheme ?? systemScheme) === 'dark' ? darkColors : lightColors}>{children}</ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useToneColor(tone: Tone): string {
  return useColors()[tone === 'muted' ? 'textMuted' : tone];
}
