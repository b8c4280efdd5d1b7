import { shiftOption, type PollForm } from '@forum/core/features/polls/forms';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@forum/core/features/polls/tables';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { Form } from '@/data/use-form';
import { DateTimeFields } from '@/features/meetings/date-time-fields';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Stack } from '@/ui/layout';
import { spacing } from '@/ui/tokens';

export function OptionsField({ form }: { form: Form<PollForm> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });

  function appendOption(): void {
    const lastOption = form.getValues('options').at(-1);
    if (lastOption) append(shiftOption(lastOption, 1), { shouldFocus: false });
  }

  return (
    <Stack gap="md">
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Option ${index + 1}`} gap="none">
          <DateTimeFields
            form={form}
            names={[`options.${index}.startDate`, `options.${index}.startTime`, `options.${index}.endTime`]}
            dateLabel={`Date ${index + 1}`}
          />
          {fields.length > MIN_OPTION_COUNT && (
            <Row justify="end" style={{ marginBottom: -spacing.md }}>
              <Button
                variant="text"
                compact
                label="Remove"
                accessibilityLabel={`Remove option ${index + 1}`}
                onPress={() => remove(index)}
              />
            </Row>
          )}
        </Card>
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button variant="secondary" icon={Plus} label="Add another time" onPress={appendOption} />
      )}
    </Stack>
  );
}
