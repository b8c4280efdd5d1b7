import Bookmark from 'lucide-react-native/icons/bookmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { IconText } from '@/ui/icon-text';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { AssistantMenu } from './assistant-menu';
import { Conversation } from './conversation/conversation';

const MEMORY_LINK = { label: 'Memory', icon: Bookmark, href: '/assistant/memory' };

export function AssistantScreen(): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Screen
      header="compact"
      title="Assistant"
      subtitle={
        <IconText icon={LockKeyhole} variant="caption">
          Private to you
        </IconText>
      }
      back={{ label: 'Home', href: '/' }}
      actions={
        <Row gap={isLaptop ? 'lg' : 'none'}>
          {isLaptop ? <Button variant="text" {...MEMORY_LINK} /> : <IconButton {...MEMORY_LINK} />}
          <AssistantMenu />
        </Row>
      }
      scroll={false}
      edgeToEdge
      width="full"
      gap="none"
    >
      <Conversation />
    </Screen>
  );
}
