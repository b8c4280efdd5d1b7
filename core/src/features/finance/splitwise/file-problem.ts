const MAX_QUOTED_LENGTH = 40;

/** A fault in the imported file. `message` is shown to the member, and is never logged. */
export class FileProblem extends Error {
  override name = 'FileProblem';

  constructor(
    cause: string,
    readonly line?: number,
  ) {
    super(line === undefined ? cause : `Line ${line}: ${cause}`);
  }
}

/** The file's dates are valid both day first and month first. */
export class DateOrderProblem extends FileProblem {}

export function quoteCell(text: string): string {
  if (text === '') return 'An empty cell';
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
