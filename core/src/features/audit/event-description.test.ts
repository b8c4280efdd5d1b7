import { expect, test } from 'vitest';
import { createRegistry } from '../../sync/registry';
import * as forumCommands from '../forum/commands';
import { formatActionLabel, getActionSummary } from './event-description';

const registry = createRegistry([forumCommands]);

test.each([
  ['code.revoked', 'Code revoked'],
  ['agenda_item.added', 'Agenda item added'],
])('the action %s has the label "%s"', (action, expected) => {
  expect(formatActionLabel(action)).toBe(expected);
});

test.each([
  ['code.revoked', 'revoked an invite code'],
  ['member.joined', 'joined the forum'],
  ['unknown.changed', 'made a change'],
])('the action %s has the summary "%s"', (action, expected) => {
  expect(getActionSummary(registry, action)).toBe(expected);
});
