import { deleteReceipt, exportLedger, importLedger, voidEntry } from '@forum/core/features/finance/commands';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { buildDues, buildExpense, buildPayment } from '../../finance/support/entry-builders';
import { createTestPhoto, uploadTestMedia } from '../../support/media';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members }) {
    const { sync } = members[0];
    const memberIds = members.map((member) => member.sync.memberId);
    const marked = { description: markText('Retreat') };

    const receipt = await uploadTestMedia(members[0], createTestPhoto(markText('A receipt')));
    const expenseId = await saveEntry(sync, buildExpense(sync.memberId, 9000, memberIds, { ...marked, receipt }));
    const correctionId = await saveEntry(sync, buildExpense(sync.memberId, 9600, memberIds, marked), expenseId);
    await sync.execute(voidEntry, { id: correctionId });
    await sync.execute(deleteReceipt, { id: receipt.id });
    await saveEntry(sync, buildPayment(memberIds[1], 3000, sync.memberId, marked));
    await saveEntry(sync, buildDues(10000, memberIds, marked));
    await saveEntry(sync, buildDues(2000, [memberIds[2]], { ...marked, kind: 'fine' }));

    const guest = { id: sync.generateId(), name: markText('Dee') };
    const importedEntry = { ...buildExpense(guest.id, 8000, memberIds, marked), id: sync.generateId() };
    await sync.execute(importLedger, { guests: [guest], entries: [importedEntry] });
    await sync.execute(exportLedger, {});
  },
};
