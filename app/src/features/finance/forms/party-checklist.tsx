import type { Party } from '@forum/core/features/finance/parties';
import type { ReactElement, ReactNode } from 'react';
import { Checkbox } from '@/ui/checkbox';
import { Field, type FieldProps } from '@/ui/field';
import { Group } from '@/ui/group';
import { Row, Stack } from '@/ui/layout';

interface PartyChecklistProps extends FieldProps {
  parties: readonly Party[];
  value: readonly string[];
  /** Receives the checked ids in the order of `parties`. */
  onChange: (partyIds: string[]) => void;
  renderTrailing?: (partyId: string) => ReactNode;
}

export function PartyChecklist({
  parties,
  value,
  onChange,
  renderTrailing,
  ...field
}: PartyChecklistProps): ReactElement {
  function setChecked(partyId: string, isChecked: boolean): void {
    onChange(parties.map(({ id }) => id).filter((id) => (id === partyId ? isChecked : value.includes(id))));
  }

  return (
    <Field {...field}>
      <Stack role="group" aria-label={field.label}>
        <Group>
          {parties.map(({ id, name }) => (
            <Row key={id} gap="md">
              <Stack grow>
                <Checkbox
                  label={name}
                  checked={value.includes(id)}
                  onChange={(isChecked) => setChecked(id, isChecked)}
                />
              </Stack>
              {renderTrailing?.(id)}
            </Row>
          ))}
        </Group>
      </Stack>
    </Field>
  );
}
