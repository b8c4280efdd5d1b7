import type { Session } from '../../client/session';
import { refuseUnless } from '../../sync/errors';
import { TEXT_FIELDS, type DraftValues, type TextField } from '../updates/draft-fields';
import { describeField } from '../updates/labels';
import { AI_CALL_OPTIONS, readAiResult } from './ai-request';
import { MAX_ORGANIZED_TEXT_LENGTH, type UpdateTexts } from './ai-schemas';
import { organizeUpdateRoute } from './routes';

export interface Suggestion {
  field: TextField;
  originalText: string;
  suggestedText: string;
}

export function listWrittenFields(values: DraftValues): TextField[] {
  return TEXT_FIELDS.filter((field) => values[field].trim() !== '');
}

function collectTexts(values: DraftValues): UpdateTexts {
  const texts: UpdateTexts = {};
  for (const field of listWrittenFields(values)) {
    refuseUnless(
      values[field].length <= MAX_ORGANIZED_TEXT_LENGTH,
      `Shorten “${describeField(field)}” to ${MAX_ORGANIZED_TEXT_LENGTH.toLocaleString('en-US')} characters first.`,
    );
    texts[field] = values[field];
  }
  return texts;
}

/** Returns one suggestion per text that the provider reworded. It does not change the draft. */
export async function organizeUpdate(session: Session, values: DraftValues): Promise<Suggestion[]> {
  const response = session.api.call(organizeUpdateRoute, { body: collectTexts(values) }, AI_CALL_OPTIONS);
  const organizedTexts = await readAiResult(session, response);
  return listWrittenFields(values).flatMap((field) => {
    const originalText = values[field];
    const suggestedText = organizedTexts[field];
    return suggestedText && suggestedText !== originalText.trim() ? [{ field, originalText, suggestedText }] : [];
  });
}
