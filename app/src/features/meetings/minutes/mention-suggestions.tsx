import type { ReactElement } from 'react';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { spacing } from '@/ui/tokens';
import type { MinutesEditor } from './use-minutes-editor';

interface MentionSuggestionsProps {
  editor: MinutesEditor;
  /** The suggestion that Enter accepts. */
  activeIndex?: number;
}

export function MentionSuggestions({ editor, activeIndex }: MentionSuggestionsProps): ReactElement {
  return (
    <Row wrap style={{ columnGap: spacing.sm }}>
      {editor.completions.map((completion, index) => (
        <Chip
          key={completion.member.id}
          role="button"
          label={completion.member.name}
          accessibilityLabel={`Mention ${completion.member.name}`}
          selected={index === activeIndex}
          onPress={() => editor.acceptCompletion(completion)}
        />
      ))}
    </Row>
  );
}
