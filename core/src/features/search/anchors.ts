// A result's path names the matching passage in its `match` parameter. An anchor is an id or an index, never text,
// because browsers store and sync their history.

const LINE_ANCHOR_PATTERN = /^line-(\d+)$/;

export function formatLineAnchor(lineIndex: number): string {
  return `line-${lineIndex}`;
}

/** Returns the line index in `anchor`, or `undefined` if it names something else. */
export function parseLineAnchor(anchor: string | undefined): number | undefined {
  const digits = LINE_ANCHOR_PATTERN.exec(anchor ?? '')?.[1];
  return digits === undefined ? undefined : Number(digits);
}
