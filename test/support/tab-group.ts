import type { TabCoordinator } from '@forum/core/platform';
import { createSingleTabCoordinator } from '@forum/core/single-tab';

/** Returns a factory of coordinators that share locks and broadcasts, as the tabs of one browser do. */
export function createTabGroup(): () => TabCoordinator {
  const { runExclusive } = createSingleTabCoordinator();
  const subscriptions = new Set<{ tab: TabCoordinator; channel: string; listener: (message: unknown) => void }>();
  return () => {
    const tab: TabCoordinator = {
      runExclusive,
      broadcast(channel, message) {
        for (const subscription of subscriptions) {
          if (subscription.tab === tab || subscription.channel !== channel) continue;
          setImmediate(subscription.listener, structuredClone(message));
        }
      },
      subscribe(channel, listener) {
        const subscription = { tab, channel, listener };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return tab;
  };
}
