import { createForum } from '../meetings/support/forum-fixture';
import { syncMembers } from '../meetings/support/meeting-builders';
import { addNote, createDeepDive } from './support';

/** Returns a synced forum with a deep dive that the Moderator planned. Its sheet has the one note "Original". */
export async function createPreparedDeepDive() {
  const members = await createForum();
  const [moderator, presenter, coach, otherMember] = members;
  const deepDive = await createDeepDive(moderator, { presenterId: presenter.memberId, coachId: coach.memberId });
  const note = await addNote(presenter, deepDive, 'Original');
  await syncMembers(...members);
  return { members, moderator, presenter, coach, otherMember, deepDive, note };
}
