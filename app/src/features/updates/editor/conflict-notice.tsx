import { MAX_RATING } from '@forum/core/features/updates/content';
import type { DraftConflict } from '@forum/core/features/updates/draft';
import type { FieldEntry } from '@forum/core/features/updates/draft-fields';
import { describeField, describeRockReview } from '@forum/core/features/updates/labels';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

type FieldValue = FieldEntry['value'];

function formatValue(value: FieldValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number') return `${value} of ${MAX_RATING}`;
  return value.map((item) => (typeof item === 'string' ? item : describeRockReview(item))).join(', ');
}

interface ConflictNoticeProps {
  conflict: DraftConflict;
  onResolve: (value: FieldValue) => void;
}

export function ConflictNotice({ conflict: { field, values }, onResolve }: ConflictNoticeProps): ReactElement {
  const texts = values.filter((value) => typeof value === 'string').filter((text) => text.trim() !== '');
  return (
    <Notice
      tone="warning"
      title={describeField(field)}
      message="You changed this on more than one device. Choose what to keep."
    >
      <Stack gap="sm" paddingY="xs">
        {values.map((value, index) => (
          <Row key={index} gap="md" paddingX="md" paddingY="sm" radius="control" background="surface">
            <Text grow selectable>
              {formatValue(value) || '(Empty)'}
            </Text>
            <Button
              variant="text"
              compact
              label="Keep"
              accessibilityLabel={`Keep version ${index + 1}`}
              onPress={() => onResolve(value)}
            />
          </Row>
        ))}
        {texts.length > 1 && (
          <Row>
            <Button
              compact
              label={texts.length === 2 ? 'Keep both' : 'Keep all'}
              onPress={() => onResolve(texts.join('\n\n'))}
            />
          </Row>
        )}
      </Stack>
    </Notice>
  );
}
