import type { Suggestion } from '@forum/core/features/assistant/organize-update';
import type { TextField } from '@forum/core/features/updates/draft-fields';
import { without } from 'es-toolkit/array/without';
import { useState, type ReactElement } from 'react';
import type { UpdateEditor } from '@/features/updates/editor/use-update-editor';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SuggestionCard, type SuggestionStatus } from './suggestion-card';

interface SuggestionsSheetProps {
  suggestions: readonly Suggestion[];
  editor: UpdateEditor;
  onClose: () => void;
}

export function SuggestionsSheet({ suggestions, editor, onClose }: SuggestionsSheetProps): ReactElement {
  const [discardedFields, setDiscardedFields] = useState<readonly TextField[]>([]);

  function getStatus({ field, originalText, suggestedText }: Suggestion): SuggestionStatus {
    if (discardedFields.includes(field)) return 'discarded';
    if (editor.values[field] === suggestedText) return 'accepted';
    // The member can type, here or on another device, while the request is in flight.
    return editor.values[field] === originalText ? 'open' : 'outdated';
  }

  function acceptSuggestions(accepted: readonly Suggestion[]): void {
    editor.setValues(Object.fromEntries(accepted.map(({ field, suggestedText }) => [field, suggestedText])));
  }

  function undoDecision({ field, originalText }: Suggestion): void {
    if (discardedFields.includes(field)) setDiscardedFields(without(discardedFields, field));
    else editor.setValues({ [field]: originalText });
  }

  const openSuggestions = suggestions.filter((suggestion) => getStatus(suggestion) === 'open');
  const footer = (
    <Columns>
      {openSuggestions.length > 1 && (
        <Button
          variant="secondary"
          label={openSuggestions.length === suggestions.length ? 'Accept all' : 'Accept the rest'}
          onPress={() => acceptSuggestions(openSuggestions)}
        />
      )}
      <Button variant={openSuggestions.length > 0 ? 'secondary' : 'primary'} label="Done" onPress={onClose} />
    </Columns>
  );

  return (
    <Sheet wide title="Suggested wording" footer={footer} onClose={onClose}>
      <Text tone="muted">Nothing changes until you accept it. Your ratings stay as they are.</Text>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.field}
          suggestion={suggestion}
          status={getStatus(suggestion)}
          onAccept={() => acceptSuggestions([suggestion])}
          onDiscard={() => setDiscardedFields([...discardedFields, suggestion.field])}
          onUndo={() => undoDecision(suggestion)}
        />
      ))}
    </Sheet>
  );
}
