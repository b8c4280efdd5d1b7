import { expect, type Page } from '@playwright/test';
import type { Credentials } from './sign-in';

declare global {
  interface Window {
    dismissPrompt?: () => void;
  }
}

/** Passes the lock on screen, the app's or the vault's, in a browser that has no passkey. */
export async function unlockWithPassword(page: Page, { password }: Credentials): Promise<void> {
  const title = await page.getByRole('heading', { name: /is locked$/ }).innerText();
  await page.getByLabel('Password', { exact: true }).filter({ visible: true }).fill(password);
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByRole('heading', { name: title })).toBeHidden();
}

/** The protocol cannot dismiss a prompt, so the page gets a function that aborts the pending one as a dismissal does. */
function installPromptDismissal() {
  const getCredential = navigator.credentials.get.bind(navigator.credentials);
  navigator.credentials.get = (options) => {
    const controller = new AbortController();
    window.dismissPrompt = () => controller.abort(new DOMException('The prompt was dismissed', 'NotAllowedError'));
    const signal = AbortSignal.any([controller.signal, options?.signal ?? controller.signal]);
    return getCredential({ ...options, signal }).finally(() => delete window.dismissPrompt);
  };
}

/** Gives `page` a virtual platform authenticator, which approves every prompt until told otherwise. */
export async function addAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  await page.addInitScript(installPromptDismissal);
  await page.evaluate(installPromptDismissal);
  return {
    approvePrompts: () => session.send('WebAuthn.setAutomaticPresenceSimulation', { authenticatorId, enabled: true }),
    /** Leaves later prompts unanswered, for `cancelPrompt`. */
    holdPrompts: () => session.send('WebAuthn.setAutomaticPresenceSimulation', { authenticatorId, enabled: false }),
    /** Makes later prompts resolve with the user-verified flag clear, or set again. */
    setVerificationFailure: (isBadUV: boolean) =>
      session.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV }),
    /** Waits for a prompt, and dismisses it. */
    async cancelPrompt() {
      await page.waitForFunction(() => 'dismissPrompt' in window);
      await page.evaluate(() => window.dismissPrompt?.());
    },
  };
}

/** Adds an authenticator and a passkey to a signed-in page, and returns to Home. */
export async function enrollPasskey(page: Page, { password }: Credentials) {
  const authenticator = await addAuthenticator(page);
  await page.goto('/app-lock');
  await page.getByRole('button', { name: 'Add passkey' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Remove passkey' })).toBeVisible();
  await page.getByRole('link', { name: 'Back to More' }).click();
  await page.getByRole('link', { name: 'Home', exact: true }).click();
  return authenticator;
}

/**
 * Hides the tab, advances the page's clocks and shows the tab again. Headless Chromium never hides a tab itself.
 * `wallDurationMs` differs from `durationMs` if the system clock is changed meanwhile.
 */
export async function stayInBackground(page: Page, durationMs: number, wallDurationMs = durationMs): Promise<void> {
  await page.evaluate(
    ([monotonicOffsetMs, wallOffsetMs]) => {
      function setVisibility(value: DocumentVisibilityState) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        Reflect.deleteProperty(document, 'visibilityState');
      }
      function advanceClock(clock: { now: () => number }, offsetMs: number) {
        const getTime = clock.now.bind(clock);
        clock.now = () => getTime() + offsetMs;
      }
      setVisibility('hidden');
      advanceClock(performance, monotonicOffsetMs);
      advanceClock(Date, wallOffsetMs);
      setVisibility('visible');
    },
    [durationMs, wallDurationMs] as const,
  );
}
