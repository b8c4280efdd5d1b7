import { updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { datePolls } from './tables';

export async function withdrawMeetingPolls({ read }: CommandContext, meetingId: string): Promise<Change[]> {
  const openPolls = await read.listRows(datePolls, { meetingId, status: 'open' });
  return openPolls.map(({ id }) => updateRow(datePolls, id, { status: 'withdrawn' }));
}
