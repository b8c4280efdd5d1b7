import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { drawLandscape, type Landscape } from '../../../dev/demo/vault/landscape';
import { unlockWithPassword } from './locks';
import type { Credentials } from './sign-in';

export function getTiles(page: Page, kind: 'Photo' | 'Video' = 'Photo', role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${kind}, `) });
}

export function renderLandscape(landscape: Landscape = { palette: 'dawn', seed: 1, hasLake: true }) {
  return sharp(Buffer.from(drawLandscape(landscape)));
}

export async function uploadFiles(page: Page, contentsByName: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  const files = Object.entries(contentsByName).map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  await (await chooser).setFiles(files);
}

/** Returns a live list of the context's media requests, each as `METHOD URL`. */
export function recordMediaRequests(page: Page) {
  const requests: string[] = [];
  page.context().on('request', (request) => {
    if (/\/api\/media\/|\/sealed-video\//.test(request.url())) requests.push(`${request.method()} ${request.url()}`);
  });
  return requests;
}

export async function openVault(page: Page, member: Credentials) {
  await page.getByRole('link', { name: 'Vault' }).click();
  await unlockWithPassword(page, member);
  await expect(page.getByRole('button', { name: 'Upload', exact: true })).toBeVisible();
}
