import { getThreadPath } from '@forum/core/features/chat/threads';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ThreadListScreen } from './thread-list-screen';

/** Serves `/chat`. It does not import the thread's screen: code that two routes share is downloaded with Home. */
export function ChatIndexScreen(): ReactElement {
  return useIsLaptop() ? <Redirect href={getThreadPath(null)} /> : <ThreadListScreen />;
}
