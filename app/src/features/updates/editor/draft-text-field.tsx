import type { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { countExcessCharacters, type TextField as DraftTextFieldName } from '@forum/core/features/updates/draft-fields';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { ParkButton } from '../park-button';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'value'> {
  draft: DraftEditor;
  field: DraftTextFieldName;
  /** If set, the text can be turned into a parking-lot item. */
  parkingSubject?: string;
}

export function DraftTextField({ draft, field, parkingSubject, ...props }: DraftTextFieldProps): ReactElement {
  const text = useStore(draft.state, ({ values }) => values[field]);
  const excessCount = useStore(draft.state, ({ values }) => countExcessCharacters(values, field));
  const unit = excessCount === 1 ? 'character' : 'characters';
  return (
    <TextField
      multiline
      minLines={2}
      value={text}
      onChangeText={(nextText) => draft.setValues({ [field]: nextText })}
      detail={parkingSubject && <ParkButton subject={parkingSubject} text={text} />}
      error={excessCount > 0 ? `Shorten this by ${excessCount} ${unit} to share it.` : undefined}
      {...props}
    />
  );
}
