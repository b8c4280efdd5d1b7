import type { EntryFields } from '@forum/core/features/finance/forms';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import type { EntryContent } from '@forum/core/features/finance/tables';
import type * as z from '@forum/core/zod';
import { useSync } from '@/data/sync-context';
import { useSchemaForm, type Form } from '@/data/use-form';
import { useDevice } from '@/device/device-context';

interface EntryFormOptions<Values> {
  defaultValues: NoInfer<Values>;
  /** The revision that the form corrects. */
  previousId: string | undefined;
  onSuccess: () => void;
}

/** Returns the locale in which the member types amounts. */
export function useLocale(): string {
  return useDevice().localization.getLocale();
}

/** A form that saves the output of `schema` as a new or corrected entry. */
export function useEntryForm<Values extends EntryFields>(
  schema: z.ZodType<EntryContent, Values>,
  { previousId, ...options }: EntryFormOptions<Values>,
): Form<Values> {
  const sync = useSync();
  return useSchemaForm(schema, { ...options, onSubmit: (values) => saveEntry(sync, schema.parse(values), previousId) });
}
