import { isEditable } from '@forum/core/features/meetings/schedule';
import { meetings, type Meeting } from '@forum/core/features/meetings/tables';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useRow } from '@/data/use-row';
import { Screen } from '@/ui/screen';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MissingMeetingScreen } from '../missing-meeting-screen';
import { MentionSuggestions } from './mention-suggestions';
import { MinutesWorkspace } from './minutes-workspace';
import { useMinutesEditor } from './use-minutes-editor';

function MinutesEditorScreen({ meeting }: { meeting: Meeting }): ReactElement {
  const editor = useMinutesEditor(meeting.id);
  const isLaptop = useIsLaptop();
  const meetingHref = `/meetings/${meeting.id}` as const;
  const isFromMeetingMode = useLocalSearchParams<{ from?: string }>().from === 'live';

  // Locking, by this member or another, leads to the summary.
  const shouldLeave = useIsFocused() && !isEditable(meeting);
  useEffect(() => {
    if (shouldLeave) router.dismissTo(meetingHref);
  }, [shouldLeave, meetingHref]);

  const suggestionBar = !isLaptop && editor.completions.length > 0 && (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
      <MentionSuggestions editor={editor} />
    </ScrollView>
  );
  return (
    <Screen
      header="compact"
      title={meeting.title}
      documentTitle="Minutes"
      back={
        isFromMeetingMode
          ? { label: 'Meeting mode', href: `${meetingHref}/live` }
          : { label: 'Meeting', href: meetingHref }
      }
      width="wide"
      footer={suggestionBar}
    >
      <MinutesWorkspace meeting={meeting} editor={editor} />
    </Screen>
  );
}

export function MinutesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meeting = useRow(meetings, id);
  return meeting ? <MinutesEditorScreen key={id} meeting={meeting} /> : <MissingMeetingScreen />;
}
