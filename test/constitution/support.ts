import { publishConstitution } from '@forum/core/features/constitution/commands';
import { STARTING_ARTICLES } from '@forum/core/features/constitution/starting-text';
import { constitutionVersions } from '@forum/core/features/constitution/tables';
import type { TestMember } from '../support/forum';

/** Publishes the next version, waits for the server, and returns the version's id. */
export async function publishVersion({ sync }: TestMember, overrides = {}) {
  const id = sync.generateId();
  const previousId = (await sync.listRows(constitutionVersions)).at(-1)?.id ?? null;
  await sync.execute(publishConstitution, {
    id,
    previousId,
    articles: STARTING_ARTICLES,
    changeNote: '',
    ...overrides,
  });
  await sync.waitUntilSynced();
  return id;
}
