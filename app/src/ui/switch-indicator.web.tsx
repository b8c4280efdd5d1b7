import type { ReactElement } from 'react';
import { Stack } from './layout';

/** Drawn here because react-native-web's Switch contains an input, which cannot be nested in the row's control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  return (
    <Stack
      align={value ? 'end' : 'start'}
      padding="xxs"
      radius="pill"
      background={value ? 'primary' : 'control'}
      style={{ width: 44 }}
    >
      <Stack radius="pill" background="surface" style={{ width: 22, height: 22 }} />
    </Stack>
  );
}
