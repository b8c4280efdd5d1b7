import { usePathname, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';
import { Avatar } from '@/ui/avatar';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { DestinationBadge } from './destination-badge';
import { findActiveDestination, listDestinations, type Destination, type DestinationGroup } from './destinations';

function SidebarLink({ destination }: { destination: Destination }): ReactElement {
  const colors = useColors();
  const segments: string[] = useSegments();
  const isActive = findActiveDestination(usePathname()) === destination;
  return (
    <Pressable
      href={destination.href}
      // Leaving a pushed screen closes it, so that the stack does not grow with every click.
      linkMode={segments.includes('(tabs)') ? undefined : 'dismissTo'}
      aria-current={isActive ? 'page' : undefined}
      style={[styles.link, isActive && { backgroundColor: colors.primary }]}
    >
      <Row gap="md" paddingX="md">
        <Icon icon={destination.icon} tone={isActive ? 'onPrimary' : 'muted'} />
        <Text grow tone={isActive ? 'onPrimary' : 'text'} weight={isActive ? 'medium' : 'regular'}>
          {destination.label}
        </Text>
        <DestinationBadge destination={destination} />
      </Row>
    </Pressable>
  );
}

function SidebarGroup({ group, title }: { group: DestinationGroup; title?: string }): ReactElement {
  return (
    <Stack>
      {title !== undefined && (
        <Text variant="overline" tone="muted" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      {listDestinations(group).map((destination) => (
        <SidebarLink key={destination.href} destination={destination} />
      ))}
    </Stack>
  );
}

export function Sidebar(): ReactElement {
  const forum = useForum();
  const { displayName } = useCurrentMember();
  const isModerator = useIsModerator();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      role="navigation"
      aria-label="Main"
      background="sunken"
      style={[styles.sidebar, { paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm" paddingX="md">
          <Text variant="overline" tone="accent">
            Private Forum
          </Text>
          <Text variant="title" numberOfLines={3}>
            {forum.name}
          </Text>
        </Stack>
        <SidebarGroup group="tabs" />
        <SidebarGroup group="shortcuts" title="Between meetings" />
        <SidebarGroup group="forum" title="Forum" />
      </ScrollView>
      <Stack gap="xs" style={styles.profile}>
        <Divider />
        <ListRow
          href="/profile"
          chevron={false}
          leading={<Avatar name={displayName} tone="accent" />}
          title={displayName}
          subtitle={isModerator ? 'Moderator' : 'Member'}
          numberOfLines={1}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar },
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xxxl },
  groupTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  link: { borderRadius: radii.control },
  profile: { paddingHorizontal: spacing.lg + spacing.md, paddingBottom: spacing.sm },
});
