import type { Command, ServerAction } from './command';
import * as systemTables from './system-tables';
import { AnyTable } from './table';

export interface Registry {
  tables: ReadonlyMap<string, AnyTable>;
  commands: ReadonlyMap<string, Command>;
  serverActions: ReadonlyMap<string, ServerAction>;
}

function hasKind(value: unknown, kind: string): boolean {
  return typeof value === 'object' && value !== null && 'kind' in value && value.kind === kind;
}

function indexByName<Definition extends { name: string }>(definitions: Definition[]): Map<string, Definition> {
  const index = new Map<string, Definition>();
  for (const definition of new Set(definitions)) {
    if (index.has(definition.name)) throw new Error(`Duplicate definition name "${definition.name}"`);
    index.set(definition.name, definition);
  }
  return index;
}

/** Collects the tables, commands and server actions that `modules` export. */
export function createRegistry(modules: readonly object[]): Registry {
  const exports = [systemTables, ...modules].flatMap((module): unknown[] => Object.values(module));
  return {
    tables: indexByName(exports.filter((value) => value instanceof AnyTable)),
    commands: indexByName(exports.filter((value): value is Command => hasKind(value, 'command'))),
    serverActions: indexByName(exports.filter((value): value is ServerAction => hasKind(value, 'server-action'))),
  };
}
