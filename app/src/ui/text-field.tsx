import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useColors } from './theme';
import { fontFamilies, inputTypography, sizes, spacing } from './tokens';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** The height range of a `multiline` field, which grows with its text. */
  minLines?: number;
  maxLines?: number;
  /** Large, spaced characters for one-time and invite codes. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;

function getHeight(lineCount: number): number {
  return sizes.control + (lineCount - 1) * LINE_HEIGHT;
}

export function TextField({
  label,
  hideLabel,
  detail,
  hint,
  error,
  characterLimit,
  minLines = 3,
  maxLines,
  code,
  secureTextEntry,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const boxStyle = useFieldBoxStyle(error);
  const messageId = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit !== undefined && (
    <Text variant="small" tone={props.value.length > characterLimit ? 'negative' : 'muted'} tabular>
      {props.value.length}/{characterLimit}
    </Text>
  );
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      detail={detail ?? counter}
      hint={hint}
      error={error}
      messageId={messageId}
    >
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? hint) ? messageId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          style={[
            boxStyle,
            styles.input,
            { color: colors.text },
            props.multiline && [
              styles.multiline,
              { minHeight: getHeight(minLines), maxHeight: maxLines && getHeight(maxLines) },
            ],
            secureTextEntry && styles.password,
            code && styles.code,
            style,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.reveal}>
            <IconButton
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              icon={isRevealed ? EyeOff : Eye}
              tone="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...inputTypography, paddingVertical: spacing.md },
  multiline: { lineHeight: LINE_HEIGHT, verticalAlign: 'top' },
  password: { paddingRight: sizes.control },
  code: { fontFamily: fontFamilies.medium, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
  reveal: { position: 'absolute', top: 0, bottom: 0, right: spacing.xxs, justifyContent: 'center' },
});
