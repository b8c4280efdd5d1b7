import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row, Stack } from './layout';
import { Pressable } from './pressable';
import { usePane } from './split-view';
import { Text, TextSlot } from './text';
import { LONG_TITLE_LENGTH, sizes, spacing } from './tokens';
import { useIsLaptop } from './use-is-laptop';

interface BackTarget {
  /** The parent screen's name. */
  label: string;
  href: Href;
  icon?: IconComponent;
  /** By default a laptop hides the link where the parent is in view: in a detail pane, and for Home. */
  showOnLaptop?: boolean;
}

export interface ScreenHeaderProps {
  title: string;
  overline?: string;
  subtitle?: ReactNode;
  /** A pill or short text beside the title. */
  status?: ReactNode;
  back?: BackTarget;
  /** Buttons at the top right. */
  actions?: ReactNode;
}

const TITLE_VARIANTS = { single: 'display', list: 'title', detail: 'hero' } as const;

/** Returns `back` if the current layout shows it. */
export function useVisibleBackTarget(back: BackTarget | undefined): BackTarget | undefined {
  const isLaptop = useIsLaptop();
  const { kind } = usePane();
  const showOnLaptop = back?.showOnLaptop ?? (kind === 'single' && back?.href !== '/');
  return !isLaptop || showOnLaptop ? back : undefined;
}

function BackLink({ back, hideLabel }: { back: BackTarget; hideLabel?: boolean }): ReactElement {
  return (
    <Pressable href={back.href} linkMode="dismissTo" aria-label={`Back to ${back.label}`} style={styles.backLink}>
      <Row gap="xxs">
        <Icon icon={back.icon ?? ChevronLeft} size="lg" />
        {!hideLabel && (
          <Text weight="medium" tone="primary" numberOfLines={1}>
            {back.label}
          </Text>
        )}
      </Row>
    </Pressable>
  );
}

/** The fixed row above a pushed screen's title. */
export function NavigationBar({
  back,
  status,
  actions,
}: Pick<ScreenHeaderProps, 'back' | 'status' | 'actions'>): ReactElement {
  return (
    <Row gap="md" style={styles.bar}>
      {back && <BackLink back={back} />}
      <TextSlot variant="small" tone="muted">
        {status}
      </TextSlot>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

export function LargeTitle({ title, overline, subtitle, status, actions }: ScreenHeaderProps): ReactElement {
  const { kind } = usePane();
  const variant = title.length > LONG_TITLE_LENGTH ? 'title' : TITLE_VARIANTS[kind];
  return (
    <Stack gap="xs">
      <Row gap="md" style={styles.bar}>
        <Stack grow gap="xs">
          <TextSlot variant="overline" tone="accent">
            {overline}
          </TextSlot>
          <Text variant={variant} headingLevel={1} style={styles.title}>
            {title}
          </Text>
        </Stack>
        <TextSlot variant="small" tone="muted">
          {status}
        </TextSlot>
        {actions !== undefined && <Row gap="sm">{actions}</Row>}
      </Row>
      <TextSlot tone="muted">{subtitle}</TextSlot>
    </Stack>
  );
}

/** A single row with a centred title, for screens that need their height, such as a conversation. */
export function CompactHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="sm" paddingY="xs" style={styles.bar}>
      <Row style={styles.side}>{back && <BackLink back={back} hideLabel />}</Row>
      <Stack align="center" style={styles.compactTitle}>
        <Text variant="heading" headingLevel={1} numberOfLines={1}>
          {title}
        </Text>
        <TextSlot variant="caption" tone="muted">
          {subtitle}
        </TextSlot>
      </Stack>
      <Row justify="end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  backLink: { flexShrink: 1, marginLeft: -spacing.sm, paddingRight: spacing.sm },
  actions: { marginLeft: 'auto' },
  // Newsreader sits high in its line box.
  title: { paddingTop: spacing.xs },
  side: { flex: 1 },
  compactTitle: { maxWidth: '55%' },
});
