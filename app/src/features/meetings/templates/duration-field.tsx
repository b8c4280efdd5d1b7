import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { Form } from '@/data/use-form';
import { TextField } from '@/ui/text-field';

/** Accepts "20" and "20 min". Returns `NaN`, which the form rejects, for anything else. */
function parseMinutes(text: string): number {
  return Number(/^(\d+)\s*(?:m|mins?|minutes?)?$/i.exec(text.trim())?.[1]);
}

export function DurationField<Values extends FieldValues>({
  form,
  name,
}: {
  form: Form<Values>;
  name: Path<Values>;
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [text, setText] = useState(String(field.value));

  function changeText(nextText: string): void {
    setText(nextText);
    field.onChange(parseMinutes(nextText));
  }

  return (
    <TextField
      label="Length in minutes"
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => void form.submit()}
      error={fieldState.error?.message}
    />
  );
}
