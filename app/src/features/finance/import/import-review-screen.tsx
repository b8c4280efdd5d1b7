import { importLedger } from '@forum/core/features/finance/commands';
import { importFormSchema, suggestMatches } from '@forum/core/features/finance/splitwise/match-people';
import { buildImportArgs, planImport } from '@forum/core/features/finance/splitwise/plan-import';
import type { SplitwiseFile } from '@forum/core/features/finance/splitwise/read-splitwise';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { FormSelect } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { toPartyOption } from '../forms/party-options';
import { BACK_TO_FINANCE } from '../links';
import { useParties } from '../use-parties';
import { describeFile, formatEntryCount, ImportPreview } from './import-preview';

const GUEST_OPTION = {
  value: null,
  label: 'Not a member',
  description: 'Keeps their name and balance in Finance only',
};

interface ImportReviewScreenProps {
  file: SplitwiseFile;
  fileName: string;
  onChangeFile: () => void;
}

export function ImportReviewScreen({ file, fileName, onChangeFile }: ImportReviewScreenProps): ReactElement {
  const sync = useSync();
  const showToast = useToast();
  const people = useParties().parties.filter(({ type }) => type !== 'kitty');
  const ledgerRows = useRows(ledgerEntries);
  // Planned once: the command itself skips whatever reaches the ledger afterwards.
  const [plan] = useState(() => planImport(file, sync.forumId, ledgerRows));
  const newCount = plan.newEntries.length;
  const form = useSchemaForm(importFormSchema, {
    defaultValues: { partyIds: suggestMatches(file.people, people) },
    onSubmit: ({ partyIds }) => sync.execute(importLedger, buildImportArgs(plan, partyIds, sync.generateId)),
    onSuccess() {
      showToast(`Imported ${formatEntryCount(newCount)}`);
      router.dismissTo(BACK_TO_FINANCE.href);
    },
  });
  const options = [...people.map(toPartyOption), GUEST_OPTION];

  return (
    <Screen
      title="Import from Splitwise"
      back={BACK_TO_FINANCE}
      footer={newCount > 0 && <SubmitButton form={form} label={`Import ${formatEntryCount(newCount)}`} />}
    >
      <Group>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={describeFile(file)}
          actions={<Button variant="text" compact label="Change file" onPress={onChangeFile} />}
        />
      </Group>
      {newCount === 0 ? (
        <Notice
          title="Nothing new to import"
          message="Every entry in this file that changes a balance is already here."
        />
      ) : (
        <>
          <Section title="Who is who" gap="lg">
            <Text tone="muted">
              Match each person in the file to a member. If someone has yet to join, invite them before importing.
            </Text>
            {file.people.map((name, index) => (
              <FormSelect key={index} form={form} name={`partyIds.${index}`} label={name} options={options} />
            ))}
          </Section>
          <ImportPreview plan={plan} hasTotals={file.hasTotals} />
        </>
      )}
    </Screen>
  );
}
