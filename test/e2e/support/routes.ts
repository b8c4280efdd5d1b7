import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the URL pattern of every route file in `group`, such as `/meetings/[id]/edit`. */
export function listRoutes(group: 'member' | 'needs-unlock' | 'no-forum' | 'signed-out'): string[] {
  return readdirSync(`app/src/app/(${group})`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').split(path.sep))
    .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`)
    .sort();
}
