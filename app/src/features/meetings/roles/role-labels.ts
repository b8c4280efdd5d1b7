import type { Role } from '@forum/core/features/meetings/roles/tables';
import Compass from 'lucide-react-native/icons/compass';
import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '@/ui/icon';

export const ROLE_LABELS: Record<Role, string> = {
  moderator_of_meeting: 'Moderator',
  timekeeper: 'Timekeeper',
  scribe: 'Scribe',
  treasurer: 'Treasurer',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  moderator_of_meeting: 'Leads the meeting through its agenda',
  timekeeper: 'Keeps each item and speaker to time',
  scribe: 'Writes the minutes and the action items',
  treasurer: 'Records payments and exports the ledger',
};

export const ROLE_ICONS: Record<Role, IconComponent> = {
  moderator_of_meeting: Compass,
  timekeeper: Timer,
  scribe: PenLine,
  treasurer: Wallet,
};
