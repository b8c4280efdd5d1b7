import type { ComponentType, ReactElement } from 'react';

/** Components that render nothing and stay mounted while a member is signed in. */
const TASKS: readonly ComponentType[] = [];

export function BackgroundTasks(): ReactElement[] {
  return TASKS.map((Task, index) => <Task key={index} />);
}
