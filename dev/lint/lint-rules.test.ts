import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { importRules } from './import-rules';
import { runtimeRules } from './runtime-rules';

function listViolatedRules(filePath, source) {
  const config = [{ files: ['**/*.ts'] }, ...importRules, ...runtimeRules];
  return new Linter().verify(source, config, filePath).map(({ ruleId }) => ruleId);
}

test.each([
  ['core/src/a.ts', "import 'node:fs'"],
  ['core/src/a.ts', "import 'react'"],
  ['core/src/a.ts', "import 'expo-sqlite'"],
  ['core/src/sync/a.ts', "import '../features/chat/tables'"],
  ['server/src/sync/a.ts', "import '@forum/core/features/chat/tables'"],
  ['app/src/ui/a.ts', "import '@/features/chat/bubble'"],
  ['server/src/a.ts', "import '../../dev/memory-mailbox'"],
  ['app/src/a.ts', "import '@forum/server/settings'"],
  ['server/src/a.ts', 'crypto.subtle.encrypt()'],
  ['core/src/a.ts', '[].toSorted()'],
  ['core/src/a.ts', 'format.formatToParts()'],
  ['core/src/a.ts', "import { toZoned } from '@internationalized/date'"],
  ['core/src/a.ts', 'dateTime.toDate(timeZone)'],
  ['core/src/a.ts', 'Buffer.from([])'],
  ['app/src/a.ts', 'new Intl.RelativeTimeFormat()'],
  ['app/src/a.ts', 'document.title'],
])('rejects in %s: %s', (filePath, source) => {
  expect(listViolatedRules(filePath, source)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test.each([
  ['core/src/keys/a.ts', 'subtle.encrypt()'],
  ['app/src/a.web.ts', 'document.title'],
  ['server/src/a.test.ts', "import '../../test/support/server'"],
])('accepts in %s: %s', (filePath, source) => {
  expect(listViolatedRules(filePath, source)).toEqual([]);
});
