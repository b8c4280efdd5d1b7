import { use, type Context } from 'react';

/** Returns the value of `context`. Throws when no `providerName` is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${providerName} must be mounted above this component`);
  return value;
}
