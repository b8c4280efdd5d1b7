import type { SearchResult } from '@forum/core/features/search/kind-search';
import { formatRelativeDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { compact } from 'es-toolkit/array/compact';
import { memo, type ReactElement } from 'react';
import { useTimeZone } from '@/data/use-now';
import { useShortName } from '@/features/meetings/use-short-name';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

export const ResultRow = memo(function ResultRow({
  result,
  today,
}: {
  result: SearchResult;
  today: string;
}): ReactElement {
  const { snippet, path, label, memberId, at, message } = result;
  const colors = useColors();
  const timeZone = useTimeZone();
  const getShortName = useShortName();
  const names = compact([memberId, message?.recipientId]).map(getShortName).join(' → ');
  const date = at && formatRelativeDate(getPlainDate(at, timeZone), today);
  return (
    <ListRow
      href={path}
      title={
        <Text numberOfLines={3}>
          {snippet.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} weight="semibold" tone="accent" style={{ backgroundColor: colors.accentSoft }}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      }
      subtitle={compact([names, label, date]).join(' · ')}
    />
  );
});
