/** A problem with the developer's machine. Its message says how to fix it, and is printed without a stack trace. */
export class SetupError extends Error {}
