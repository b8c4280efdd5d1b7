import { ledgerEntries } from '@forum/core/features/finance/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { MissingEntryScreen } from '../entries/missing-entry-screen';
import { ExpenseFormScreen } from './expense-form-screen';

export function CorrectExpenseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const expense = useRows(ledgerEntries, { originalId: id, kind: 'expense' }).at(-1);
  return expense ? <ExpenseFormScreen expense={expense} /> : <MissingEntryScreen />;
}
