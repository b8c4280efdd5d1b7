import { uniq } from 'es-toolkit/array/uniq';
import type { Registry } from '../../sync/registry';

/** Returns the target type of `action`: "code" for "code.revoked". */
export function getActionKind(action: string): string {
  return action.replace(/\..*/, '');
}

/** Formats an action or its kind as a label: "Code revoked", "Agenda item". */
export function formatActionLabel(action: string): string {
  return action.charAt(0).toUpperCase() + action.slice(1).replace(/[._]/g, ' ');
}

/** Returns the end of a sentence that starts with the actor's name. A newer app may record actions unknown here. */
export function getActionSummary(registry: Registry, action: string): string {
  const audit = (registry.commands.get(action) ?? registry.serverActions.get(action))?.audit;
  return audit === undefined || audit === 'none' ? 'made a change' : audit.summary;
}

/** Returns the kinds of all audited actions, in alphabetical order. */
export function listActionKinds(registry: Registry): string[] {
  const definitions = [...registry.commands.values(), ...registry.serverActions.values()];
  return uniq(definitions.filter(({ audit }) => audit !== 'none').map(({ name }) => getActionKind(name))).sort();
}
