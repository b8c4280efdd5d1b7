import { deleteRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { assistantExchanges, assistantMemories } from './tables';

export async function listExchangeDeletions({ read, actor }: CommandContext): Promise<Change[]> {
  const exchanges = await read.listRows(assistantExchanges, { memberId: actor.id });
  return exchanges.map(({ id }) => deleteRow(assistantExchanges, id));
}

export async function eraseAssistantData(context: CommandContext): Promise<Change[]> {
  const memories = await context.read.listRows(assistantMemories, { memberId: context.actor.id });
  return [...(await listExchangeDeletions(context)), ...memories.map(({ id }) => deleteRow(assistantMemories, id))];
}
