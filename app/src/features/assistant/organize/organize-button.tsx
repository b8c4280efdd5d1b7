import { listWrittenFields, organizeUpdate, type Suggestion } from '@forum/core/features/assistant/organize-update';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import type { UpdateEditor } from '@/features/updates/editor/use-update-editor';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';
import { useAuthorizeAiRequest } from '../use-authorize-ai-request';
import { SuggestionsSheet } from './suggestions-sheet';

export function OrganizeButton({ editor }: { editor: UpdateEditor }): ReactElement {
  const { session } = useClient();
  const showToast = useToast();
  const authorizeAiRequest = useAuthorizeAiRequest();
  const [suggestions, setSuggestions] = useState<readonly Suggestion[]>([]);

  const { run: requestSuggestions, isBusy } = useAction(async () => {
    if (listWrittenFields(editor.values).length === 0) {
      return showToast({ title: 'Nothing to organize yet', message: 'Write a few rough words first.' });
    }
    if (!(await authorizeAiRequest())) return;
    const newSuggestions = await organizeUpdate(session, editor.values);
    if (newSuggestions.length === 0) showToast('Nothing to suggest: your update reads well');
    setSuggestions(newSuggestions);
  });

  return (
    <>
      <Button variant="secondary" icon={Sparkles} label="Organize with AI" busy={isBusy} onPress={requestSuggestions} />
      {suggestions.length > 0 && (
        <SuggestionsSheet suggestions={suggestions} editor={editor} onClose={() => setSuggestions([])} />
      )}
    </>
  );
}
