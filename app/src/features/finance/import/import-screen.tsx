import type { DateOrder } from '@forum/core/features/finance/splitwise/read-dates';
import {
  FILE_SIZE_PROBLEM,
  MAX_IMPORT_BYTES,
  readSplitwise,
  type SplitwiseFile,
  type SplitwiseProblem,
} from '@forum/core/features/finance/splitwise/read-splitwise';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/data/use-action';
import type { TextFile } from '@/device/device';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { BACK_TO_FINANCE } from '../links';
import { useLedgerActor } from '../use-ledger';
import { ImportReviewScreen } from './import-review-screen';

export function ImportScreen(): ReactElement {
  const { documents } = useDevice();
  const { isOfficer } = useLedgerActor();
  const [textFile, setTextFile] = useState<TextFile>({ fileName: '', text: '' });
  const [result, setResult] = useState<SplitwiseFile | SplitwiseProblem | null>(null);
  const chooseDateOrder = (dateOrder: DateOrder): void => setResult(readSplitwise(textFile.text, dateOrder));

  const pickFile = useAction(async () => {
    const pickedFile = await documents.pickCsvFile(MAX_IMPORT_BYTES);
    if (pickedFile === 'cancelled') return;
    if (pickedFile === 'too-large') return setResult({ problem: FILE_SIZE_PROBLEM });
    setTextFile(pickedFile);
    setResult(readSplitwise(pickedFile.text));
  });

  if (result && 'entries' in result) {
    return <ImportReviewScreen file={result} fileName={textFile.fileName} onChangeFile={() => setResult(null)} />;
  }
  return (
    <Screen title="Import from Splitwise" back={BACK_TO_FINANCE}>
      {result?.needsDateOrder && (
        <Notice tone="warning" title="How are the dates written?" message={result.problem}>
          <Row gap="xl">
            <Button variant="text" label="Day first" onPress={() => chooseDateOrder('day-first')} />
            <Button variant="text" label="Month first" onPress={() => chooseDateOrder('month-first')} />
          </Row>
        </Notice>
      )}
      {result && !result.needsDateOrder && (
        <Notice tone="negative" title="Nothing was imported" message={result.problem} />
      )}
      {isOfficer ? (
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring your history with you"
          message="In Splitwise, export your group as a spreadsheet, then choose that CSV file here. You will check it before anything is added. Up to 5 MB and 10,000 rows."
          action={{ label: 'Choose file', busy: pickFile.isBusy, onPress: pickFile.run }}
        />
      ) : (
        <EmptyState
          icon={LockKeyhole}
          title="Not allowed"
          message="Only the Treasurer or the Moderator can import entries."
        />
      )}
    </Screen>
  );
}
