import { isUpdateEmpty, type Section } from '@forum/core/features/updates/content';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useDescribeError } from '@/data/failure';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MonthSelect } from '../month-select';
import { useSharedUpdates } from '../reading/use-shared-updates';
import { ConflictNotice } from './conflict-notice';
import { EditorFooter } from './editor-footer';
import { EditorMenu } from './editor-menu';
import { UpdateForm } from './update-form';
import { useUpdateEditor, type UpdateEditor } from './use-update-editor';

function getStatusLabel({ error, isDirty, shared, hasUnsharedEdits, content }: UpdateEditor): string {
  if (error) return 'Not saved';
  if (isDirty) return 'Saving…';
  if (shared && !hasUnsharedEdits) return shared.pending ? 'Pending' : 'Shared';
  return isUpdateEmpty(content) ? '' : 'Draft saved';
}

function ForumLink({ month }: { month: string }): ReactElement {
  const sharedCount = useSharedUpdates(month)?.length ?? 0;
  const label = sharedCount > 0 ? `Forum · ${sharedCount} shared` : 'Forum';
  return <Button variant="text" compact icon={Users} label={label} href={`/updates/${month}`} />;
}

export function EditorScreen({ month, hasForumLink }: { month: string; hasForumLink: boolean }): ReactElement {
  const isLaptop = useIsLaptop();
  const describeError = useDescribeError();
  const editor = useUpdateEditor(month);
  const [section, setSection] = useState<Section>('business');
  const [screenKey, setScreenKey] = useState(0);
  const { error, isLoading } = editor;
  const failure = useMemo(() => (error ? describeError(error) : null), [error, describeError]);

  async function switchMonth(nextMonth: string): Promise<void> {
    if (await editor.flush()) router.setParams({ month: nextMonth });
  }

  const continueToSection = useCallback((nextSection: Section) => {
    setSection(nextSection);
    setScreenKey((key) => key + 1);
  }, []);

  const menu = <EditorMenu editor={editor} />;
  const toolbar = (
    <Row justify="between" wrap style={{ marginVertical: -spacing.sm }}>
      <MonthSelect month={month} onChange={switchMonth} />
      {hasForumLink && (
        <Row gap="sm" style={!isLaptop && { marginRight: -spacing.sm }}>
          <ForumLink month={month} />
          {!isLaptop && menu}
        </Row>
      )}
    </Row>
  );
  return (
    <Screen
      // Remounting scrolls to the top of the next section.
      key={screenKey}
      title="Monthly update"
      status={getStatusLabel(editor)}
      subtitle={toolbar}
      actions={isLaptop ? menu : undefined}
      gap={isLaptop ? 'xxl' : 'lg'}
      footer={!isLoading && <EditorFooter editor={editor} />}
    >
      {failure && (
        <Notice tone="negative" {...failure}>
          <Row>
            <Button variant="text" compact label="Try again" onPress={editor.flush} />
          </Row>
        </Notice>
      )}
      {editor.conflicts.map((conflict) => (
        <ConflictNotice
          key={conflict.field}
          conflict={conflict}
          onResolve={(value) => editor.resolveConflict(conflict, value)}
        />
      ))}
      {isLoading ? (
        <LoadingState />
      ) : (
        <UpdateForm
          draft={editor.draft}
          selectedSection={section}
          onSelectSection={setSection}
          onContinue={continueToSection}
        />
      )}
    </Screen>
  );
}
