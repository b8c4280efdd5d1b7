import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

export function StageHeading({ icon, title }: { icon: IconComponent; title: string }): ReactElement {
  return (
    <Stack align="center" gap="xl" style={{ paddingTop: spacing.xxxl }}>
      <Stack padding="lg" radius="pill" background="accentSoft">
        <Icon icon={icon} size="xl" tone="accent" />
      </Stack>
      <Text variant="display" align="center" headingLevel={2}>
        {title}
      </Text>
    </Stack>
  );
}
