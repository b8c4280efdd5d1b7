import type { Registry } from '../../sync/registry';
import { formatActionLabel } from './event-description';

/** An action is named `<target type>.<past participle>`. A target type that is not listed is a category by itself. */
const TARGET_TYPES_BY_CATEGORY = {
  Accounts: ['account', 'device', 'email_preference', 'my_data', 'password', 'profile', 'recovery_code', 'vouch'],
  'Action items': ['action_item'],
  Agendas: ['agenda', 'agenda_item', 'template'],
  Assistant: ['ai_consent', 'assistant_conversation', 'assistant_exchange', 'assistant_memory'],
  Chat: ['message', 'thread'],
  'Check-ins': ['check_in'],
  'Deep dives': ['deep_dive'],
  Finance: ['dues', 'expense', 'fine', 'ledger', 'ledger_entry', 'payment', 'receipt'],
  'Invite codes': ['code'],
  Meetings: ['attendance', 'meeting', 'poll', 'role', 'rsvp'],
  Membership: ['forum', 'forum_key', 'member', 'moderator'],
  'Parking lot': ['parking_item'],
  Updates: ['update'],
  Vault: ['album', 'generated_video', 'vault_item', 'vault_tag'],
};

/** The categories whose events only their actor receives. */
export const PRIVATE_CATEGORIES: readonly string[] = ['Assistant', 'Check-ins'];

const CATEGORIES_BY_TARGET_TYPE = new Map(
  Object.entries(TARGET_TYPES_BY_CATEGORY).flatMap(([category, targetTypes]) =>
    targetTypes.map((targetType) => [targetType, category] as const),
  ),
);

export function getActionCategory(action: string): string {
  const targetType = action.replace(/\..*/, '');
  return CATEGORIES_BY_TARGET_TYPE.get(targetType) ?? formatActionLabel(targetType);
}

/** Returns the categories of all audited actions, in alphabetical order. */
export function listActionCategories(registry: Registry): string[] {
  const definitions = [...registry.commands.values(), ...registry.serverActions.values()];
  const categories = definitions.filter(({ audit }) => audit !== 'none').map(({ name }) => getActionCategory(name));
  return [...new Set(categories)].sort();
}
