import { countExcessCharacters, type TextField as DraftTextFieldName } from '@forum/core/features/updates/draft-fields';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import type { UpdateEditor } from './use-update-editor';

interface DraftTextFieldProps extends Omit<TextFieldProps, 'value'> {
  editor: UpdateEditor;
  field: DraftTextFieldName;
}

export function DraftTextField({ editor, field, ...props }: DraftTextFieldProps): ReactElement {
  const excessCount = countExcessCharacters(editor.values, field);
  const unit = excessCount === 1 ? 'character' : 'characters';
  return (
    <TextField
      multiline
      minLines={2}
      value={editor.values[field]}
      onChangeText={(text) => editor.setValues({ [field]: text })}
      error={excessCount > 0 ? `Shorten this by ${excessCount} ${unit} to share it.` : undefined}
      {...props}
    />
  );
}
