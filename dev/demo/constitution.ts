import { publishConstitution, signConstitution } from '@forum/core/features/constitution/commands';
import { STARTING_ARTICLES } from '@forum/core/features/constitution/starting-text';
import { deriveId } from '@forum/core/sync/ids';
import type { z } from 'zod';
import { getDemoMeeting } from './meetings';
import { getDemoInstant, type DemoForum, type DemoMember, type DemoStep } from './timeline';

type DemoVersion = z.input<typeof publishConstitution.args>;

const FIRST_VERSION: DemoVersion = {
  id: deriveId('demo-constitution', 1),
  previousId: null,
  articles: STARTING_ARTICLES,
  changeNote: '',
};

const LATE_ARRIVAL_RULE = 'If I arrive after the opening check-in, I wait for the break, and dinner is on me.';

const SECOND_VERSION: DemoVersion = {
  id: deriveId('demo-constitution', 2),
  previousId: FIRST_VERSION.id,
  articles: STARTING_ARTICLES.map(({ title, body }) => ({
    title,
    body: title === 'Attendance' ? `${body}\n\n${LATE_ARRIVAL_RULE}` : body,
  })),
  changeNote: 'Added the rule on late arrivals that we agreed on.',
};

export function listConstitutionSteps(forum: DemoForum): DemoStep[] {
  const { nora, julian, samir, ...others } = forum.members;

  function listVersionSteps(version: DemoVersion, meetingOffset: number, signers: DemoMember[]): DemoStep[] {
    const at = getDemoInstant(getDemoMeeting(forum, meetingOffset).date, '19:30');
    const sign: DemoStep['run'] = (sync) => sync.execute(signConstitution, { versionId: version.id });
    return [
      { at, actor: nora, run: (sync) => sync.execute(publishConstitution, version) },
      ...signers.map((actor) => ({ at, actor, run: sign })),
    ];
  }

  return [
    ...listVersionSteps(FIRST_VERSION, -5, [...Object.values(others), julian, samir]),
    ...listVersionSteps(SECOND_VERSION, -1, Object.values(others)),
  ];
}
