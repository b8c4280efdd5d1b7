import { signConstitution } from '@forum/core/features/constitution/commands';
import { executeAndSync } from '../../chat/support';
import { publishVersion } from '../../constitution/support';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [moderator, signer] }) {
    const articles = [{ title: markText('Phones'), body: markText('They stay outside.') }];
    const versionId = await publishVersion(moderator, { articles, changeNote: markText('Our first text') });
    await executeAndSync(signer, signConstitution, { versionId });
  },
};
