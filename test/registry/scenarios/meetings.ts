import { assignActionItem, completeActionItem, reopenActionItem } from '@forum/core/features/meetings/actions/commands';
import {
  approveAgenda,
  editAgendaItem,
  moveAgendaItem,
  removeAgendaItem,
} from '@forum/core/features/meetings/agenda/commands';
import { cancelMeeting, editMeeting, scheduleMeeting } from '@forum/core/features/meetings/commands';
import { addAddendum, takePen } from '@forum/core/features/meetings/minutes/commands';
import {
  configureRole,
  resetRoles,
  setRotationExemption,
  swapRole,
} from '@forum/core/features/meetings/roles/commands';
import { createTemplate, deleteTemplate, editTemplate } from '@forum/core/features/meetings/templates/commands';
import {
  addAgendaItem,
  buildAgendaItem,
  buildMeeting,
  lockWithAction,
  writeMinutes,
} from '../../meetings/support/meeting-builders';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [moderator, { memberId }] }) {
    const { sync } = moderator;
    const meeting = { ...buildMeeting(moderator), title: markText('January'), location: markText('Library') };
    const meetingId = meeting.id;
    const cancelledId = sync.generateId();
    await sync.execute(scheduleMeeting, meeting);
    await sync.execute(editMeeting, { ...meeting, title: markText('February') });
    await sync.execute(scheduleMeeting, { ...meeting, id: cancelledId });
    await sync.execute(cancelMeeting, { id: cancelledId });

    await sync.execute(swapRole, { meetingId, role: 'scribe', memberId });
    await sync.execute(resetRoles, { meetingId });
    await sync.execute(configureRole, { role: 'treasurer', isEnabled: true, pinnedMemberId: memberId });
    await sync.execute(setRotationExemption, { memberId, isExempt: true });

    const template = buildAgendaItem(moderator, markText('Walk'));
    await sync.execute(createTemplate, buildAgendaItem(moderator, markText('Dinner')));
    await sync.execute(createTemplate, template);
    await sync.execute(editTemplate, { ...template, durationMinutes: 40 });
    await sync.execute(deleteTemplate, { id: template.id });

    await addAgendaItem(moderator, meetingId, markText('Updates'));
    const item = await addAgendaItem(moderator, meetingId, markText('Succession'));
    await sync.execute(approveAgenda, { meetingId, agendaRevision: 2 });
    await sync.execute(editAgendaItem, { ...item, presenterId: memberId });
    await sync.execute(moveAgendaItem, { id: item.id, toIndex: 0 });
    await sync.execute(removeAgendaItem, { id: item.id });

    await writeMinutes(moderator, meetingId, markText('Notes'));
    await sync.execute(takePen, { meetingId });
    const actionId = await lockWithAction(moderator, meetingId, { text: markText('send deck'), ownerId: null });
    await sync.execute(addAddendum, { id: sync.generateId(), meetingId, text: markText('Correction') });

    await sync.execute(assignActionItem, { id: actionId, ownerId: memberId, dueDate: '2027-02-12' });
    await sync.execute(completeActionItem, { id: actionId });
    await sync.execute(reopenActionItem, { id: actionId });
  },
};
