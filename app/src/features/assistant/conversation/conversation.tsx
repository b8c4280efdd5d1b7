import { assistantExchanges } from '@forum/core/features/assistant/tables';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { usePagedRows } from '@/data/use-paged-rows';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { spacing } from '@/ui/tokens';
import { COLUMN_STYLE } from './column-style';
import { CommandChips } from './command-chips';
import { Composer } from './composer';
import { ExchangeList } from './exchange-list';
import { useMessageDraft } from './use-message-draft';

function Introduction({ chips }: { chips: ReactElement }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[COLUMN_STYLE, styles.introduction]}>
      <EmptyState
        icon={Sparkles}
        title="How can I help?"
        message="Type, or hold the microphone and speak. No other member sees this conversation."
      />
      <Row wrap justify="center" style={styles.chips}>
        {chips}
      </Row>
    </ScrollView>
  );
}

export function Conversation(): ReactElement {
  const draft = useMessageDraft();
  const inputRef = useRef<TextInput>(null);
  const { rows, isLoading, loadMore } = usePagedRows(assistantExchanges);
  const chips = <CommandChips draft={draft} inputRef={inputRef} />;
  const emptyContent = isLoading ? <LoadingState /> : <Introduction chips={chips} />;

  return (
    <>
      <Divider />
      {rows.length === 0 && draft.pendingMessage === null ? (
        emptyContent
      ) : (
        <>
          <ExchangeList exchanges={rows} pendingMessage={draft.pendingMessage} onStartReached={loadMore} />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.chipBar}
            contentContainerStyle={[styles.chips, styles.chipBarContent]}
          >
            {chips}
          </ScrollView>
        </>
      )}
      <Divider />
      <Composer draft={draft} inputRef={inputRef} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxxl },
  chips: { columnGap: spacing.sm },
  chipBar: { flexGrow: 0, flexShrink: 0 },
  chipBarContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
