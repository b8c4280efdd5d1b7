import { tokenizeMinutes, type MinutesToken } from '@forum/core/features/meetings/minutes/tokenize';
import { Fragment, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { useColors } from '@/ui/theme';
import { fontFamilies } from '@/ui/tokens';
import { useNamedMembers } from './use-named-members';

const TOKEN_COLORS = { marker: 'primary', mention: 'accent', 'unclear-mention': 'negative' } as const;
const SEMIBOLD: TextStyle = { fontFamily: fontFamilies.semibold };

interface HighlightedMinutesProps {
  body: string;
  emphasisStyle?: TextStyle;
  /** Set it once a mention can no longer be corrected, since it may name a member who has left since. */
  ignoresUnclearMentions?: boolean;
}

/** Inline spans, for a parent `Text` or `TextInput`. */
export function HighlightedMinutes({
  body,
  emphasisStyle = SEMIBOLD,
  ignoresUnclearMentions,
}: HighlightedMinutesProps): ReactElement[] {
  const colors = useColors();

  function renderToken({ type, text }: MinutesToken, index: number): ReactElement | string {
    if (type === 'text' || (type === 'unclear-mention' && ignoresUnclearMentions)) return text;
    return (
      <Text key={index} style={[emphasisStyle, { color: colors[TOKEN_COLORS[type]] }]}>
        {text}
      </Text>
    );
  }

  return tokenizeMinutes(body, useNamedMembers()).map((tokens, lineIndex) => (
    <Fragment key={lineIndex}>
      {lineIndex > 0 && '\n'}
      {tokens.map(renderToken)}
    </Fragment>
  ));
}
