import {
  listMentionCompletions,
  type MentionCompletion,
} from '@forum/core/features/meetings/minutes/mention-completion';
import { useRef, useState, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useNamedMembers } from './use-named-members';

export interface MentionCompletionState {
  caretIndex: number;
  completions: readonly MentionCompletion[];
  acceptCompletion: (completion: MentionCompletion) => void;
  dismissCompletions: () => void;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'> & { ref: Ref<TextInput> };
}

export function useMentionCompletion(text: string, setText: (text: string) => void): MentionCompletionState {
  const members = useNamedMembers();
  const inputRef = useRef<TextInput>(null);
  // The input owns its selection, except right after a completion, when `isForced` places the caret.
  const [caret, setCaret] = useState({ index: 0, isForced: false });
  const [isOpen, setIsOpen] = useState(false);

  return {
    caretIndex: caret.index,
    completions: isOpen ? listMentionCompletions(text, caret.index, members) : [],
    acceptCompletion(completion) {
      inputRef.current?.focus();
      setText(completion.text);
      setCaret({ index: completion.caretIndex, isForced: true });
      setIsOpen(false);
    },
    dismissCompletions: () => setIsOpen(false),
    inputProps: {
      ref: inputRef,
      selection: caret.isForced ? { start: caret.index, end: caret.index } : undefined,
      onSelectionChange: ({ nativeEvent }) => setCaret({ index: nativeEvent.selection.end, isForced: false }),
      onChangeText(nextText) {
        setText(nextText);
        setCaret(({ index }) => ({ index, isForced: false }));
        setIsOpen(true);
      },
    },
  };
}
