import { createLocks } from '@forum/core/features/locks/locks';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestLifecycle } from '../support/lifecycle';
import { createTabGroup } from '../support/tab-group';

const MINUTE_MS = 60_000;
const LOCKED = { isAppUnlocked: false, isVaultUnlocked: false };
const APP_UNLOCKED = { isAppUnlocked: true, isVaultUnlocked: false };

let createTabCoordinator;

beforeEach(() => {
  vi.useFakeTimers();
  createTabCoordinator = createTabGroup();
});
afterEach(() => vi.useRealTimers());

function openTab({ storedValues = new Map(), activity = 'active', loadDurationMs = 0 } = {}) {
  const lifecycle = createTestLifecycle(activity);
  lifecycle.advanceMonotonicTime(loadDurationMs - performance.now());
  const reloadStore = {
    loadValue: (key) => storedValues.get(key) ?? null,
    saveValue: (key, value) => storedValues.set(key, value),
  };
  const locks = createLocks({ clock: Date, lifecycle, reloadStore, tabs: createTabCoordinator() });
  const stopMonitoring = locks.startMonitoring();
  return {
    ...locks,
    ...lifecycle,
    getState: locks.state.getState,
    /** Returns the options that reopen this tab. */
    unloadTab() {
      // A browser reports `pagehide` in the background too, but this lifecycle reports only changes.
      lifecycle.setActivity('inactive');
      lifecycle.setActivity('background');
      stopMonitoring();
      return { storedValues };
    },
  };
}

function openUnlockedTab() {
  const tab = openTab();
  tab.unlockApp();
  tab.unlockVault();
  return tab;
}

test('the vault cannot be unlocked before the app', () => {
  const tab = openTab();

  tab.unlockVault();

  expect(tab.getState()).toMatchObject(LOCKED);
});

test('both locks close after five minutes in the background', () => {
  const tab = openUnlockedTab();

  tab.setActivity('background');
  vi.advanceTimersByTime(5 * MINUTE_MS);

  expect(tab.getState()).toMatchObject(LOCKED);
});

test.each([
  { activity: 'active', isVaultUnlocked: true },
  { activity: 'inactive', isVaultUnlocked: false },
])(
  'becoming $activity between two 4-minute absences leaves unlocked: $isVaultUnlocked',
  ({ activity, ...expected }) => {
    const tab = openUnlockedTab();

    for (let count = 0; count < 2; count++) {
      tab.setActivity('background');
      vi.advanceTimersByTime(4 * MINUTE_MS);
      tab.setActivity(activity);
    }

    expect(tab.getState()).toMatchObject(expected);
  },
);

test('time under a system prompt does not count', () => {
  const tab = openUnlockedTab();

  tab.setActivity('inactive');
  vi.advanceTimersByTime(10 * MINUTE_MS);
  tab.setActivity('active');

  expect(tab.getState().isVaultUnlocked).toBe(true);
});

test('an unlock in the background starts a new timeout', () => {
  const tab = openTab({ activity: 'background' });
  vi.advanceTimersByTime(10 * MINUTE_MS);

  tab.unlockApp();
  tab.setActivity('active');

  expect(tab.getState()).toMatchObject(APP_UNLOCKED);
});

test.each([
  { minutes: 4, expected: APP_UNLOCKED },
  { minutes: 5, expected: LOCKED },
  { minutes: -1, expected: LOCKED },
])('a reload that ends $minutes minutes later leaves $expected', ({ minutes, expected }) => {
  const tabOptions = openUnlockedTab().unloadTab();

  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);

  expect(openTab({ ...tabOptions, loadDurationMs: Math.max(minutes, 0) * MINUTE_MS }).getState()).toMatchObject(
    expected,
  );
});

test('a page that was left locks, although the clock says that only a minute has passed', () => {
  const tabOptions = openUnlockedTab().unloadTab();

  vi.setSystemTime(Date.now() + MINUTE_MS);

  expect(openTab(tabOptions).getState()).toMatchObject(LOCKED);
});

test('a reload in the background does not restart the timeout', () => {
  const firstPage = openUnlockedTab();
  firstPage.setActivity('background');
  vi.advanceTimersByTime(4 * MINUTE_MS);
  const tab = openTab({ ...firstPage.unloadTab(), activity: 'background' });
  expect(tab.getState()).toMatchObject(APP_UNLOCKED);

  vi.advanceTimersByTime(MINUTE_MS);

  expect(tab.getState()).toMatchObject(LOCKED);
});

test('a new tab takes the app’s unlock from an open one, and not the vault’s', () => {
  openUnlockedTab();

  const tab = openTab();
  vi.advanceTimersByTime(10);

  expect(tab.getState()).toMatchObject(APP_UNLOCKED);
});

test('a tab whose timer was suspended past the timeout unlocks no new tab', () => {
  const suspendedTab = openUnlockedTab();
  suspendedTab.setActivity('background');
  suspendedTab.advanceMonotonicTime(6 * MINUTE_MS);
  vi.setSystemTime(Date.now() + 6 * MINUTE_MS);

  const tab = openTab();
  vi.advanceTimersByTime(10);

  expect(tab.getState()).toMatchObject(LOCKED);
});
