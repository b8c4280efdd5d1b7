import { exportLedger } from '@forum/core/features/finance/commands';
import { exportFormSchema, toExportPeriod } from '@forum/core/features/finance/export-period';
import { readLedger } from '@forum/core/features/finance/read-ledger';
import { useState, type ReactElement } from 'react';
import { FormDateField, FormSelect } from '@/data/form-fields';
import { SubmitButton } from '@/data/submit-button';
import { useSync } from '@/data/sync-context';
import { useSchemaForm } from '@/data/use-form';
import { useToday } from '@/data/use-now';
import { useDevice } from '@/device/device-context';
import { Columns } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const PERIOD_OPTIONS = [
  { value: 'all', label: 'All time' },
  { value: 'this-year', label: 'This year' },
  { value: 'last-year', label: 'Last year' },
  { value: 'custom', label: 'Choose dates' },
];

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const sync = useSync();
  const { sharing } = useDevice();
  const today = useToday();
  const [isSharing, setIsSharing] = useState(false);
  const form = useSchemaForm(exportFormSchema, {
    defaultValues: { preset: 'all', startDate: `${today.slice(0, 4)}-01-01`, endDate: today },
    async onSubmit(values) {
      await sync.execute(exportLedger, {});
      // The CSV library is large and rarely needed, so it is loaded on demand.
      const { buildLedgerCsv } = await import('@forum/core/features/finance/export-csv');
      const { entries, parties } = await readLedger(sync);
      const period = toExportPeriod(values, today);
      const file = {
        fileName: `forum-ledger-${period.startDate === null ? today : `${period.startDate}-to-${period.endDate}`}.csv`,
        mimeType: 'text/csv',
        content: buildLedgerCsv(entries, parties, period),
      };
      setIsSharing(true);
      await sharing.shareFile(file).finally(() => setIsSharing(false));
    },
    onSuccess: onClose,
  });

  return (
    <Sheet
      title="Export as CSV"
      sharing={isSharing}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Export" />}
    >
      <Text tone="muted">
        Every entry with each member’s share, and the closing balances. Anyone who has the file can read it, so each
        export appears in the audit trail.
      </Text>
      <FormSelect form={form} name="preset" label="Period" options={PERIOD_OPTIONS} />
      {form.watch('preset') === 'custom' && (
        <Columns>
          <FormDateField form={form} name="startDate" label="First day" />
          <FormDateField form={form} name="endDate" label="Last day" />
        </Columns>
      )}
    </Sheet>
  );
}
