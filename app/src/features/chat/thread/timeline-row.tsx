import type { ThreadSettings } from '@forum/core/features/chat/tables';
import type { TimelineItem } from '@forum/core/features/chat/timeline';
import { formatRelativeDate } from '@forum/core/time/format';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/data/use-now';
import { useShortName } from '@/features/meetings/use-short-name';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { formatRetention } from '../chat-labels';
import { FailedMessageRow } from '../message/failed-message-row';
import { MessageRow } from '../message/message-row';

function DayDivider({ date }: { date: string }): ReactElement {
  return (
    <Text variant="overline" tone="muted" align="center" style={styles.divider}>
      {formatRelativeDate(date, useToday())}
    </Text>
  );
}

function UnreadLine(): ReactElement {
  return (
    <Row gap="md" style={styles.divider}>
      <Stack grow background="accent" style={styles.rule} />
      <Text variant="overline" tone="accent">
        New messages
      </Text>
      <Stack grow background="accent" style={styles.rule} />
    </Row>
  );
}

function RetentionNotice({ settings: { changedBy, retentionDays } }: { settings: ThreadSettings }): ReactElement {
  const name = useShortName()(changedBy);
  return (
    <Row justify="center" style={styles.divider}>
      <IconText icon={Timer}>
        {retentionDays === null
          ? `${name} turned off disappearing messages`
          : `${name} set new messages to disappear after ${formatRetention(retentionDays)}`}
      </IconText>
    </Row>
  );
}

function renderContent(item: TimelineItem): ReactElement {
  switch (item.type) {
    case 'message':
      return <MessageRow item={item} />;
    case 'day':
      return <DayDivider date={item.date} />;
    case 'unread':
      return <UnreadLine />;
    case 'retention':
      return <RetentionNotice settings={item.settings} />;
    case 'failed':
      return <FailedMessageRow failedMessage={item.failedMessage} />;
  }
}

interface TimelineRowProps {
  item: TimelineItem;
  isHighlighted: boolean;
}

/** Items are rebuilt at every change of the thread, so they are compared by value. */
export const TimelineRow = memo(function TimelineRow({ item, isHighlighted }: TimelineRowProps): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Stack paddingX={isLaptop ? 'xxl' : 'lg'} background={isHighlighted ? 'accentSoft' : undefined}>
      {renderContent(item)}
    </Stack>
  );
}, isEqual);

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  rule: { height: StyleSheet.hairlineWidth },
});
