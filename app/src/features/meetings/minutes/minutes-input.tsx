import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { HighlightedMinutes } from './highlighted-minutes';
import { MentionSuggestions } from './mention-suggestions';
import type { MinutesEditor } from './use-minutes-editor';
import { useMinutesInputProps } from './use-minutes-input-props';

/** A native input takes formatted text as its children, in place of `value`. */
export function MinutesInput({ editor }: { editor: MinutesEditor }): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <>
      <TextInput {...useMinutesInputProps(editor)} scrollEnabled={false}>
        <Text>
          <HighlightedMinutes body={editor.body} />
        </Text>
      </TextInput>
      {isLaptop && <MentionSuggestions editor={editor} />}
    </>
  );
}
