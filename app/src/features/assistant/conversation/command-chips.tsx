import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { Chip } from '@/ui/chip';
import { useIsLaptop } from '@/ui/use-is-laptop';
import type { MessageDraft } from './use-message-draft';

const COMPLETE_COMMANDS = [
  { label: 'Next meeting', message: 'What’s my next meeting?' },
  { label: 'Action items', message: 'What are my action items?' },
  { label: 'What I owe', message: 'What do I owe?' },
  { label: 'Check in', message: 'Start check-in' },
];

const COMMAND_PREFIXES = [
  { label: 'Park a topic…', prefix: 'Add parking lot item: ' },
  { label: 'Remember…', prefix: 'Remember that ' },
];

interface CommandChipsProps {
  draft: MessageDraft;
  inputRef: RefObject<TextInput | null>;
}

export function CommandChips({ draft, inputRef }: CommandChipsProps): ReactElement {
  const isLaptop = useIsLaptop();

  function sendCommand(message: string): void {
    void draft.sendShortcut(message);
    if (isLaptop) inputRef.current?.focus();
  }

  function replacePrefix(nextPrefix: string): void {
    const currentCommand = COMMAND_PREFIXES.find(({ prefix }) => draft.text.startsWith(prefix));
    draft.setText(nextPrefix + draft.text.slice(currentCommand?.prefix.length));
    inputRef.current?.focus();
  }

  return (
    <>
      {COMPLETE_COMMANDS.map(({ label, message }) => (
        <Chip key={label} label={label} onPress={() => sendCommand(message)} />
      ))}
      {COMMAND_PREFIXES.map(({ label, prefix }) => (
        <Chip key={label} label={label} onPress={() => replacePrefix(prefix)} />
      ))}
    </>
  );
}
