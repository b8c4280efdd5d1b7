import { getThreadPath } from '@forum/core/features/chat/threads';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ThreadListScreen } from './thread-list-screen';

/** Serves `/chat`. A laptop opens the forum channel beside the list. */
export function ChatIndexScreen(): ReactElement {
  return useIsLaptop() ? <Redirect href={getThreadPath(null)} /> : <ThreadListScreen />;
}
