import type { MediaItem } from '@forum/core/features/media/tables';
import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';

/** The props of an action on the selected items, or on the item in the viewer. */
export interface ItemActionProps {
  items: readonly MediaItem[];
  /** Called once the action has taken effect. */
  onDone?: () => void;
}

interface ActionButtonProps {
  label: string;
  icon: IconComponent;
  tone?: 'primary' | 'negative';
  disabled: boolean;
  onPress: () => unknown;
}

export function ActionButton({ label, icon, tone = 'primary', ...props }: ActionButtonProps): ReactElement {
  return (
    <Pressable {...props}>
      <Stack gap="xs" align="center" paddingX="lg" paddingY="xs">
        <Icon icon={icon} size="lg" tone={tone} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </Stack>
    </Pressable>
  );
}
