// The parts of zod that `core` and `app` use. The app's bundle holds only what this file exports, because
// scripts/metro-transformer.cjs tree-shakes it.

export {
  array,
  boolean,
  coerce,
  custom,
  discriminatedUnion,
  enum,
  int,
  int32,
  iso,
  literal,
  NEVER,
  number,
  object,
  partialRecord,
  record,
  regexes,
  string,
  union,
  unknown,
  uuid,
  ZodError,
  ZodString,
} from 'zod';
export type { input, output, RefinementCtx, ZodObject, ZodType } from 'zod';
