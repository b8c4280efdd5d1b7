/** A command that a rule forbids. `message` is shown to the member under "Not allowed". */
export class RefusalError extends Error {
  override name = 'RefusalError';
}

/** An operation that cannot be queued was attempted while the server was unreachable. */
export class ConnectionRequiredError extends Error {
  override name = 'ConnectionRequiredError';

  constructor(options?: ErrorOptions) {
    super('Needs connection', options);
  }
}

/** The device could not store a command, so the command was not accepted. */
export class DeviceStorageError extends Error {
  override name = 'DeviceStorageError';

  constructor(options?: ErrorOptions) {
    super('This device could not save your change. Free up some space and try again.', options);
  }
}

/** Throws a `RefusalError` with `reason` unless `condition` holds. */
export function refuseUnless(condition: unknown, reason: string): asserts condition {
  if (!condition) throw new RefusalError(reason);
}
