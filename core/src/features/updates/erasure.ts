import { deleteRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { draftRevisions, sharedUpdates } from './tables';

export async function eraseUpdates({ read, actor }: CommandContext): Promise<Change[]> {
  const updates = await read.listRows(sharedUpdates, { memberId: actor.id });
  const revisions = await read.listRows(draftRevisions, { memberId: actor.id });
  return [
    ...updates.map(({ id }) => deleteRow(sharedUpdates, id)),
    ...revisions.map(({ id }) => deleteRow(draftRevisions, id)),
  ];
}
