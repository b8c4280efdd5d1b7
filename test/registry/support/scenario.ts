import type { TestDeviceOptions, TestMember } from '../../support/forum';
import type { TestServer } from '../../support/server';

export const MARKER = 'xqzmarkerzqx';

/** Returns `text` with the marker that must never be found outside a device. */
export function markText(text: string): string {
  return `${text} ${MARKER}`;
}

/** The marker as text, in hex, and in base64 at each of its three alignments. */
const MARKER_ENCODINGS = [
  MARKER,
  Buffer.from(MARKER).toString('hex'),
  ...[0, 1, 2].map((start) => Buffer.from(MARKER.slice(start, start + 9)).toString('base64url')),
];

export function findMarkers(text: string): string[] {
  return MARKER_ENCODINGS.filter((encoding) => text.includes(encoding));
}

export interface ScenarioContext {
  server: TestServer;
  /** A new forum for this scenario alone. The first member is the Moderator. */
  members: [TestMember, TestMember, TestMember, TestMember];
  /** Pass to `addTestMember` and its kin, so that the traffic of further devices is recorded too. */
  deviceOptions: TestDeviceOptions;
}

/** Each file in `scenarios/` exports one as `scenario`. Together they use every command, member route and sealed column. */
export interface Scenario {
  run: (context: ScenarioContext) => Promise<void>;
  /** Sealed columns, as `table.column`, whose schema admits no free text and so no marker. */
  textlessColumns?: string[];
}
