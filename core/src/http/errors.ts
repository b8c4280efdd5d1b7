import { ConnectionRequiredError, RefusalError } from '../sync/errors';

/** A refusal whose `message` belongs beside the form field named `field`. */
export class FieldError extends RefusalError {
  override name = 'FieldError';

  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server or its mail service could not be reached while signing up or in. */
export class SignInUnavailableError extends ConnectionRequiredError {
  override name = 'SignInUnavailableError';
  override message = 'Sign-in unavailable, retry';
}
