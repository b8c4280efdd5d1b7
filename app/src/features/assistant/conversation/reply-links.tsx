import type { AssistantLink } from '@forum/core/features/assistant/tables';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListTodo from 'lucide-react-native/icons/list-todo';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Group } from '@/ui/group';
import type { IconComponent } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import type { PressTarget } from '@/ui/pressable';

function getLinkProps({ target, targetId }: AssistantLink): PressTarget & { icon: IconComponent } {
  switch (target) {
    case 'parking-item':
      return { icon: SquareParking, href: `/parking-lot/${targetId}` };
    case 'meeting':
      return { icon: CalendarDays, href: `/meetings/${targetId}` };
    case 'action-item':
      return { icon: ListTodo, href: `/meetings/${targetId}` };
    case 'check-in':
      return { icon: HeartPulse, href: '/wellness', linkMode: 'dismissTo' };
    case 'finance':
      return { icon: Wallet, href: '/finance' };
    case 'memory':
      return { icon: Bookmark, href: '/assistant/memory' };
  }
}

export function ReplyLinks({ links }: { links: readonly AssistantLink[] }): ReactElement {
  return (
    <Group>
      {links.map((link, index) => (
        <ListRow key={index} title={link.title} subtitle={link.detail} numberOfLines={3} {...getLinkProps(link)} />
      ))}
    </Group>
  );
}
