import { signConstitution } from '@forum/core/features/constitution/commands';
import { getCurrentVersionId, getLastSignedVersionId } from '@forum/core/features/constitution/signatures';
import { STARTING_ARTICLES } from '@forum/core/features/constitution/starting-text';
import { constitutionSignatures, constitutionVersions } from '@forum/core/features/constitution/tables';
import { expect, test } from 'vitest';
import { executeAndSync, listSyncedRows } from '../chat/support';
import { createForum, setNetworkMode } from '../meetings/support/forum-fixture';
import { publishVersion } from './support';

test('a new version leaves the earlier text readable', async () => {
  const [moderator, member] = await createForum();
  const articles = [{ title: 'Phones', body: 'They stay outside.' }];
  await publishVersion(moderator);

  await publishVersion(moderator, { articles });

  expect(await listSyncedRows(member, constitutionVersions)).toMatchObject([
    { number: 1, articles: STARTING_ARTICLES },
    { number: 2, articles },
  ]);
});

test('only the Moderator publishes', async () => {
  const [, member] = await createForum();
  await expect(publishVersion(member)).rejects.toThrow('Only the Moderator');
});

test('a version that does not follow the current one is refused', async () => {
  const [moderator] = await createForum();
  await publishVersion(moderator);
  await expect(publishVersion(moderator, { previousId: null })).rejects.toThrow('Another version');
});

test('a signature does not carry over to the next version', async () => {
  const [moderator, signer, observer] = await createForum();
  const firstId = await publishVersion(moderator);
  await executeAndSync(signer, signConstitution, { versionId: firstId });

  const secondId = await publishVersion(moderator);

  const signatures = await listSyncedRows(observer, constitutionSignatures);
  expect(getCurrentVersionId(signatures)).toBe(secondId);
  expect(getLastSignedVersionId(signatures, signer.memberId)).toBe(firstId);
});

test('signing twice keeps the first signature', async () => {
  const [moderator] = await createForum();
  const versionId = await publishVersion(moderator);
  const expectedSignatures = await listSyncedRows(moderator, constitutionSignatures);

  await executeAndSync(moderator, signConstitution, { versionId });

  expect(await listSyncedRows(moderator, constitutionSignatures)).toEqual(expectedSignatures);
  expect(moderator.sync.status.getState().refusedCommands).toEqual([]);
});

test('an offline signature is refused if the text has changed meanwhile', async () => {
  const [moderator, signer] = await createForum();
  const versionId = await publishVersion(moderator);
  await signer.sync.waitUntilSynced();
  setNetworkMode(signer, 'offline');
  await signer.sync.execute(signConstitution, { versionId });
  await publishVersion(moderator);

  setNetworkMode(signer, 'online');

  expect(getLastSignedVersionId(await listSyncedRows(signer, constitutionSignatures), signer.memberId)).toBeUndefined();
  expect(signer.sync.status.getState().refusedCommands).toMatchObject([{ name: 'constitution.signed' }]);
});
