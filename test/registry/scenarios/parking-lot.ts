import { buildScheduleArgs } from '@forum/core/features/parking-lot/agenda';
import {
  addParkingItem,
  deleteParkingItem,
  rewordParkingItem,
  scheduleParkingItem,
  setParkingStatus,
  updateParkingItem,
} from '@forum/core/features/parking-lot/commands';
import { createMeeting } from '../../meetings/support/meeting-builders';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [, author, assignee] }) {
    const { sync } = author;
    const meeting = await createMeeting(author);
    const item = { id: sync.generateId(), text: markText('Succession'), isUrgent: true, isImportant: true };
    const deletedId = sync.generateId();
    await sync.execute(addParkingItem, item);
    await sync.execute(rewordParkingItem, { id: item.id, text: markText('Succession plan') });
    await sync.execute(updateParkingItem, { id: item.id, assigneeId: assignee.memberId, dueDate: '2027-02-12' });
    await sync.execute(scheduleParkingItem, buildScheduleArgs(item, meeting.id));
    await sync.execute(setParkingStatus, { id: item.id, status: 'done' });
    await sync.execute(addParkingItem, { ...item, id: deletedId });
    await sync.execute(deleteParkingItem, { id: deletedId });
  },
};
