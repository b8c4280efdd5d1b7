import { sortByDate } from '@forum/core/features/finance/balances';
import { ENTRY_KIND_LABELS } from '@forum/core/features/finance/entry-rules';
import { toMinorUnits } from '@forum/core/features/finance/money/minor-units';
import type { ImportPlan } from '@forum/core/features/finance/splitwise/plan-import';
import type { SplitwiseFile } from '@forum/core/features/finance/splitwise/read-splitwise';
import { formatDate } from '@forum/core/time/format';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { BalanceText, MoneyText } from '../amount-text';

const PREVIEW_ENTRY_COUNT = 5;

export function formatEntryCount(count: number): string {
  return count === 1 ? '1 entry' : `${count.toLocaleString('en-US')} entries`;
}

export function describeFile({ entries }: SplitwiseFile): string {
  const dates = entries.map(({ date }) => date).sort();
  const dateRange = [...dates.slice(0, 1), ...dates.slice(-1)].map((date) => formatDate(date)).join(' – ');
  return `${formatEntryCount(entries.length)}\n${dateRange}`;
}

export function ImportPreview({ plan, hasTotals }: { plan: ImportPlan; hasTotals: boolean }): ReactElement {
  const { people, newEntries, duplicateCount, neutralCount } = plan;
  const latestEntries = sortByDate(newEntries).slice(-PREVIEW_ENTRY_COUNT).reverse();
  const notes = [
    !hasTotals && 'Compare the balances below with Splitwise before you import.',
    duplicateCount > 0 && `Left out: ${formatEntryCount(duplicateCount)} imported before.`,
    neutralCount > 0 && `Left out: ${formatEntryCount(neutralCount)} with no effect on any balance.`,
  ];
  return (
    <>
      <Notice
        tone={hasTotals ? 'info' : 'warning'}
        title={hasTotals ? 'The entries add up to the file’s totals' : 'This file has no totals row'}
        message={notes.filter(Boolean).join('\n')}
      />
      {Object.entries(groupBy(newEntries, ({ currency }) => currency)).map(([currency, entries]) => (
        <Section key={currency} title="Added to balances" detail={currency}>
          <Group>
            {people.map((name, index) => {
              const total = toMinorUnits(sumBy(entries, ({ nets }) => nets[index] ?? 0));
              return <ListRow key={index} title={name} trailing={<BalanceText minor={total} currency={currency} />} />;
            })}
          </Group>
        </Section>
      ))}
      <Section title="Latest entries">
        <Group plain>
          {latestEntries.map(({ id, kind, description, date, amountMinor, currency }) => (
            <ListRow
              key={id}
              title={description || ENTRY_KIND_LABELS[kind]}
              subtitle={`${ENTRY_KIND_LABELS[kind]} · ${formatDate(date)}`}
              numberOfLines={2}
              trailing={<MoneyText minor={amountMinor} currency={currency} />}
            />
          ))}
        </Group>
      </Section>
    </>
  );
}
