import { shareUpdate } from '@forum/core/features/updates/commands';
import { DraftEditor } from '@forum/core/features/updates/draft-editor';
import { toUpdateContent, type DraftValues } from '@forum/core/features/updates/draft-fields';
import type { TestMember } from '../support/forum';

export const MONTH = '2027-01';

/** Returns a loaded editor. It follows the draft until the member's client closes. */
export async function openEditor({ sync }: TestMember, month = MONTH) {
  const editor = new DraftEditor(sync, month);
  editor.start();
  await editor.flush();
  return editor;
}

export async function saveValues(editor: DraftEditor, values: Partial<DraftValues>) {
  editor.setValues(values);
  await editor.flush();
}

/** Saves `values` to the draft and waits for the server. Returns the editor. */
export async function writeDraft(member: TestMember, values: Partial<DraftValues>, month = MONTH) {
  const editor = await openEditor(member, month);
  await saveValues(editor, values);
  await member.sync.waitUntilSynced();
  return editor;
}

/** Like `writeDraft`, and also shares the result. */
export async function writeAndShare(member: TestMember, values: Partial<DraftValues>, month = MONTH) {
  const editor = await writeDraft(member, values, month);
  await member.sync.execute(shareUpdate, { month, content: toUpdateContent(editor.state.getState().values) });
  await member.sync.waitUntilSynced();
  return editor;
}
