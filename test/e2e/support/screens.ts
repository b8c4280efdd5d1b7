import path from 'node:path';
import type { Page } from '@playwright/test';

export const VIEWPORTS = {
  narrow: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  laptop: { width: 1360, height: 860 },
};

/** A resize takes several renders to settle, and no event marks the last one. */
const LAYOUT_DELAY_MS = 400;

/** Writes `NAME-VIEWPORT-{light,dark}.png` to `SCREENSHOT_DIRECTORY`. Does nothing if that variable is unset. */
export async function captureScreens(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}-${viewportName}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
