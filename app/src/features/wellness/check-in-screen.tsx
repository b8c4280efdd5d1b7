import { MAX_NOTE_LENGTH, noteSchema } from '@forum/core/features/wellness/tables';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { IconText } from '@/ui/icon-text';
import { Columns, Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ScoreSliders } from './score-sliders';
import { useCheckInDraft } from './use-check-in-draft';
import { Wheel } from './wheel/wheel';

export function CheckInScreen(): ReactElement {
  const isLaptop = useIsLaptop();
  const { isLoading, hasCheckedInToday, scores, note, setScore, setNote, saveDraft } = useCheckInDraft();
  const noteError = noteSchema.safeParse(note).error?.issues[0]?.message;
  const saveAction = useAction(async () => {
    await saveDraft();
    router.push('/wellness/history');
  });

  const saveControls = (
    <Stack gap="sm">
      {hasCheckedInToday && (
        <Text variant="small" tone="muted" align="center">
          Saving again replaces today’s check-in.
        </Text>
      )}
      <Button label="Save" busy={saveAction.isBusy} onPress={saveAction.run} />
    </Stack>
  );

  return (
    <Screen
      title="Today’s check-in"
      width="wide"
      gap={isLaptop ? 'xxxl' : 'sm'}
      actions={<Button variant="text" label="History" href="/wellness/history" />}
      footer={!isLoading && !isLaptop && saveControls}
    >
      {isLoading ? (
        <LoadingState />
      ) : (
        <Columns gap={isLaptop ? 'huge' : 'sm'} stackOnPhone>
          <Wheel label="Wellness wheel" scores={scores} onChange={setScore} />
          <Stack gap={isLaptop ? 'xl' : 'md'}>
            <ScoreSliders scores={scores} onChange={setScore} />
            <TextField
              label="Note"
              placeholder="Anything worth remembering?"
              multiline
              minLines={isLaptop ? 3 : 1}
              value={note}
              onChangeText={setNote}
              error={noteError}
              detail={
                <IconText icon={LockKeyhole} tone={noteError ? 'negative' : 'muted'} tabular>
                  Only you · {note.length}/{MAX_NOTE_LENGTH}
                </IconText>
              }
            />
            {isLaptop && saveControls}
          </Stack>
        </Columns>
      )}
    </Screen>
  );
}
