// Draws the app's icons into app/assets and app/public. Run it with `npm run icons`.
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

interface Icon {
  /** Relative to app/. */
  filePath: string;
  size: number;
  /** The ring's radius, in hundredths of `size`. */
  radius: number;
  memberColor: string;
  accentColor: string;
  background?: { color: string; cornerRadius: number };
}

const MEMBER_COUNT = 8;
const BRAND_COLOR = '#173D31';
const ON_BRAND = { memberColor: '#FAF6EC', accentColor: '#D2B06A' };
const SQUARE_TILE = { radius: 26, ...ON_BRAND, background: { color: BRAND_COLOR, cornerRadius: 0 } };
const ROUNDED_TILE = { radius: 29, ...ON_BRAND, background: { color: BRAND_COLOR, cornerRadius: 22 } };

const ICONS: Icon[] = [
  { filePath: 'assets/icon.png', size: 1024, ...SQUARE_TILE },
  { filePath: 'assets/favicon.png', size: 96, ...ROUNDED_TILE },
  { filePath: 'assets/adaptive-icon.png', size: 1024, radius: 18, ...ON_BRAND },
  { filePath: 'assets/notification-icon.png', size: 96, radius: 36, memberColor: '#FFFFFF', accentColor: '#FFFFFF' },
  { filePath: 'assets/splash.png', size: 640, radius: 26, memberColor: BRAND_COLOR, accentColor: '#805F1E' },
  { filePath: 'assets/splash-dark.png', size: 640, radius: 26, memberColor: '#A9CDB9', accentColor: '#D2B06A' },
  { filePath: 'public/icon-192.png', size: 192, ...ROUNDED_TILE },
  { filePath: 'public/icon-512.png', size: 512, ...ROUNDED_TILE },
  { filePath: 'public/icon-maskable.png', size: 512, ...SQUARE_TILE },
];

/** The mark is eight members at a round table, with the viewer in the accent colour. */
function renderSvg({ size, radius, memberColor, accentColor, background }: Icon): string {
  const circles = Array.from({ length: MEMBER_COUNT }, (_, index) => {
    const fill = index === 0 ? accentColor : memberColor;
    const rotation = `rotate(${(360 * index) / MEMBER_COUNT} 50 50)`;
    return `<circle cx="50" cy="${50 - radius}" r="${radius / 4.6}" fill="${fill}" transform="${rotation}"/>`;
  });
  const table = `<circle cx="50" cy="50" r="${radius * 0.58}" fill="none" stroke="${memberColor}" stroke-width="${radius / 10}"/>`;
  const rectangle = background
    ? `<rect width="100" height="100" rx="${background.cornerRadius}" fill="${background.color}"/>`
    : '';
  const attributes = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}"`;
  return `<svg ${attributes}>${rectangle}${table}${circles.join('')}</svg>`;
}

for (const icon of ICONS) {
  const png = new Resvg(renderSvg(icon), { font: { loadSystemFonts: false } }).render().asPng();
  await writeFile(new URL(`../app/${icon.filePath}`, import.meta.url), png);
}
