import type { TextInputProps } from 'react-native';
import { useFieldBoxStyle } from '@/ui/field';
import { useColors } from '@/ui/theme';
import { inputTypography, spacing } from '@/ui/tokens';
import type { MinutesEditor } from './use-minutes-editor';

const LINE_HEIGHT = 24;
const MIN_LINE_COUNT = 10;

/** The props that the phone's and the browser's minutes input share. */
export function useMinutesInputProps(editor: MinutesEditor): TextInputProps & MinutesEditor['inputProps'] {
  const colors = useColors();
  return {
    ...editor.inputProps,
    'aria-label': 'Minutes',
    multiline: true,
    placeholder: 'What was shared and decided.\n\nAction: send the deck @name',
    placeholderTextColor: colors.textMuted,
    onBlur: () => void editor.flush(),
    style: {
      ...useFieldBoxStyle(editor.errorMessage),
      ...inputTypography,
      color: colors.text,
      lineHeight: LINE_HEIGHT,
      minHeight: LINE_HEIGHT * MIN_LINE_COUNT,
      paddingVertical: spacing.md,
      verticalAlign: 'top',
    },
  };
}
