import type { Registry } from '../../sync/registry';

/** Returns "Code revoked" for `code.revoked`. */
export function formatActionLabel(action: string): string {
  return action.charAt(0).toUpperCase() + action.slice(1).replace(/[._]/g, ' ');
}

/** Returns the end of a sentence that starts with the actor's name. A newer app may record actions unknown here. */
export function getActionSummary(registry: Registry, action: string): string {
  const audit = (registry.commands.get(action) ?? registry.serverActions.get(action))?.audit;
  return audit === undefined || audit === 'none' ? 'made a change' : audit.summary;
}
