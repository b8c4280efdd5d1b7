import { isUpdateEmpty } from './content';
import type { DraftConflict } from './draft';
import { countExcessCharacters, TEXT_FIELDS, toUpdateContent, type DraftValues } from './draft-fields';
import { describeField } from './labels';

/** Returns what the member must do before the draft can be shared, if anything. */
export function findSharingError(values: DraftValues, [conflict]: readonly DraftConflict[]): string | undefined {
  if (conflict) return `Choose which version of “${describeField(conflict.field)}” to keep.`;
  if (isUpdateEmpty(toUpdateContent(values))) return 'Add a rating or a few words first.';
  const longField = TEXT_FIELDS.find((field) => countExcessCharacters(values, field) > 0);
  return longField && `Shorten “${describeField(longField)}” first.`;
}
