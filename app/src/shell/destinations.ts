import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import { UnreadBadge } from '@/features/chat/unread-badge';
import type { IconComponent } from '@/ui/icon';

/** On a phone, `'tabs'` are in the tab bar and `'shortcuts'` are on Home. The sidebar shows every group. */
export type DestinationGroup = 'tabs' | 'shortcuts' | 'forum';

export interface Destination {
  label: string;
  href: string;
  icon: IconComponent;
  group: DestinationGroup;
  /** Rendered wherever the destination is shown. */
  Badge?: ComponentType;
}

const MORE: Destination = { label: 'More', href: '/more', icon: Ellipsis, group: 'forum' };

const DESTINATIONS: readonly Destination[] = [
  { label: 'Home', href: '/', icon: House, group: 'tabs' },
  { label: 'Meetings', href: '/meetings', icon: CalendarDays, group: 'tabs' },
  { label: 'Wellness', href: '/wellness', icon: HeartPulse, group: 'tabs' },
  { label: 'Updates', href: '/updates', icon: NotebookPen, group: 'tabs' },
  { label: 'Vault', href: '/vault', icon: LockKeyhole, group: 'tabs' },
  { label: 'Chat', href: '/chat', icon: MessageCircle, group: 'shortcuts', Badge: UnreadBadge },
  { label: 'Parking lot', href: '/parking-lot', icon: SquareParking, group: 'shortcuts' },
  { label: 'Finance', href: '/finance', icon: Wallet, group: 'shortcuts' },
  { label: 'Assistant', href: '/assistant', icon: Sparkles, group: 'shortcuts' },
  { label: 'Search', href: '/search', icon: Search, group: 'forum' },
  { label: 'Members', href: '/members', icon: Users, group: 'forum' },
  MORE,
];

export function listDestinations(group: DestinationGroup): Destination[] {
  return DESTINATIONS.filter((destination) => destination.group === group);
}

export const TAB_DESTINATIONS = [...listDestinations('tabs'), MORE];

/** Returns the destination that `pathname` belongs to. A screen under no other destination is reached from More. */
export function findActiveDestination(pathname: string): Destination {
  return DESTINATIONS.find(({ href }) => pathname === href || pathname.startsWith(`${href}/`)) ?? MORE;
}
