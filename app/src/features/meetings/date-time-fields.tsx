import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { FormDateField, FormTimeField } from '@/data/form-fields';
import type { Form } from '@/data/use-form';
import { Columns } from '@/ui/layout';

interface DateTimeFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  names: [date: Path<Values>, startTime: Path<Values>, endTime: Path<Values>];
  dateLabel?: string;
}

export function DateTimeFields<Values extends FieldValues>({
  form,
  names: [dateName, startTimeName, endTimeName],
  dateLabel = 'Date',
}: DateTimeFieldsProps<Values>): ReactElement {
  return (
    <Columns stackOnPhone>
      <FormDateField form={form} name={dateName} label={dateLabel} />
      <Columns>
        <FormTimeField form={form} name={startTimeName} label="Start time" />
        <FormTimeField form={form} name={endTimeName} label="End time" />
      </Columns>
    </Columns>
  );
}
