import { deleteReceipt, voidEntry } from '@forum/core/features/finance/commands';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import { mediaItems } from '@forum/core/features/media/tables';
import { expect, test } from 'vitest';
import { syncMembers } from '../meetings/support/meeting-builders';
import { addTestVaultItem, uploadTestMedia } from '../support/media';
import { buildExpense } from './support/entry-builders';
import { createLedgerForum } from './support/ledger-fixture';

const { ann, ben, memberIds } = await createLedgerForum();
const expense = buildExpense(ann.memberId, 8000, memberIds);

async function addExpenseWithReceipt() {
  const receipt = await uploadTestMedia(ann);
  return { id: await saveEntry(ann.sync, { ...expense, receipt }), receiptId: receipt.id };
}

async function readAsBen(table, id) {
  await syncMembers(ann, ben);
  return ben.sync.getRow(table, id);
}

test('a correction keeps the receipt', async () => {
  const { id, receiptId } = await addExpenseWithReceipt();

  const correctionId = await saveEntry(ann.sync, { ...expense, description: 'Lunch' }, id);

  expect(await readAsBen(ledgerEntries, correctionId)).toMatchObject({ receiptId });
  expect(await readAsBen(mediaItems, receiptId)).toMatchObject({ purpose: 'receipt' });
});

test('replacing the receipt erases the previous photo', async () => {
  const { id, receiptId } = await addExpenseWithReceipt();
  const receipt = await uploadTestMedia(ann);

  const correctionId = await saveEntry(ann.sync, { ...expense, receipt }, id);

  expect(await readAsBen(ledgerEntries, correctionId)).toMatchObject({ receiptId: receipt.id });
  expect(await readAsBen(mediaItems, receiptId)).toBeUndefined();
});

test('the uploader can delete the receipt of a voided entry', async () => {
  const { id, receiptId } = await addExpenseWithReceipt();
  await ann.sync.execute(voidEntry, { id });

  await ann.sync.execute(deleteReceipt, { id: receiptId });

  expect(await readAsBen(ledgerEntries, id)).toMatchObject({ receiptId: null });
  expect(await readAsBen(mediaItems, receiptId)).toBeUndefined();
});

test('another member cannot delete the receipt', async () => {
  const { receiptId } = await addExpenseWithReceipt();
  await syncMembers(ann, ben);

  await expect(ben.sync.execute(deleteReceipt, { id: receiptId })).rejects.toThrow('Only whoever added');
});

test('a vault photo cannot be deleted as a receipt', async () => {
  const { id } = await addTestVaultItem(ann);

  await expect(ann.sync.execute(deleteReceipt, { id })).rejects.toThrow('Only whoever added');
});
