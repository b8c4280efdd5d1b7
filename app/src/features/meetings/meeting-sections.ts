import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ComponentType } from 'react';
import { MeetingDeepDivesSection } from '@/features/deep-dives/deep-dive-sections';
import { LinkedItemsSection } from '@/features/parking-lot/linked-items-section';
import { AttendanceSection } from '@/features/attendance/attendance-section';
import { PollCards } from '@/features/polls/poll-cards';
import { CarriedActionsSection } from './actions/carried-actions-section';
import { MeetingActionsSection } from './actions/meeting-actions-section';
import { AgendaSection } from './agenda/agenda-section';
import { OutdatedCalendarNotice } from './calendar/outdated-calendar-notice';
import { AddendaSection } from './minutes/addenda-section';
import { DraftMinutesSection } from './minutes/draft-minutes-section';
import { FinalMinutesSection } from './minutes/final-minutes-section';
import { SummarySection } from './minutes/summary-section';
import { RolesSection } from './roles/roles-section';

type MeetingSection = ComponentType<{ meeting: Meeting }>;

const EDITABLE_SECTIONS: readonly MeetingSection[] = [
  OutdatedCalendarNotice,
  PollCards,
  RolesSection,
  AttendanceSection,
  AgendaSection,
  MeetingDeepDivesSection,
  LinkedItemsSection,
  CarriedActionsSection,
  DraftMinutesSection,
];

/** The sections of the detail screen, from the top. A section with nothing to show returns `null`. */
export const SECTIONS_BY_STATUS: Record<Meeting['status'], readonly MeetingSection[]> = {
  scheduled: EDITABLE_SECTIONS,
  in_progress: EDITABLE_SECTIONS,
  ended: EDITABLE_SECTIONS,
  minutes_locked: [
    RolesSection,
    SummarySection,
    MeetingActionsSection,
    FinalMinutesSection,
    AddendaSection,
    AttendanceSection,
    AgendaSection,
    MeetingDeepDivesSection,
    LinkedItemsSection,
  ],
  cancelled: [OutdatedCalendarNotice, AgendaSection, FinalMinutesSection],
};
