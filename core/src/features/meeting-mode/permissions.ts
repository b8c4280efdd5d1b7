import type { RolePermission } from '../meetings/roles/permissions';

export const LEAD_MEETING: RolePermission = {
  roles: ['moderator_of_meeting'],
  refusalReason: 'Only this meeting’s moderator or the Moderator can start or end it.',
};

export const CONTROL_TIMER: RolePermission = {
  roles: ['timekeeper', 'moderator_of_meeting'],
  refusalReason: 'Only the timekeeper or a moderator can run the timer.',
};
