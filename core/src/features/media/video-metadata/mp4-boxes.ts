import type { ByteSource } from '../byte-source';

// MP4 and QuickTime files are trees of boxes (ISO/IEC 14496-12): a 32-bit size, a four-letter type, then the body.

export const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;
const MAX_SIBLING_COUNT = 50_000;
const MAX_BODY_BYTES = 32 * 1024 * 1024;

export interface Box {
  /** `'invalid'` for trailing bytes that are not a box. */
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

async function readView(source: ByteSource, start: number, end: number): Promise<DataView> {
  const bytes = await source.readRange(start, end);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readFourLetters(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

async function readBox(source: ByteSource, start: number, parentEnd: number): Promise<Box> {
  const invalidBox = { type: 'invalid', start, bodyStart: parentEnd, end: parentEnd };
  const header = await readView(source, start, Math.min(start + LARGE_BOX_HEADER_BYTES, parentEnd));
  if (header.byteLength < BOX_HEADER_BYTES) return invalidBox;
  const isLarge = header.getUint32(0) === SIZE_IN_64_BITS && header.byteLength === LARGE_BOX_HEADER_BYTES;
  const size = isLarge ? readUint64(header, BOX_HEADER_BYTES) : header.getUint32(0);
  const bodyStart = start + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
  const end = size === SIZE_TO_END ? parentEnd : start + size;
  return end < bodyStart || end > parentEnd ? invalidBox : { type: readFourLetters(header, 4), start, bodyStart, end };
}

export async function listChildBoxes(source: ByteSource, parent: Pick<Box, 'bodyStart' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = parent.bodyStart; offset < parent.end;) {
    if (boxes.length === MAX_SIBLING_COUNT) throw new RangeError(`More than ${MAX_SIBLING_COUNT} sibling boxes`);
    const box = await readBox(source, offset, parent.end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Returns the first child of one of `types`. Throws `RangeError` if there is none. */
export async function requireChildBox(source: ByteSource, parent: Box, ...types: string[]): Promise<Box> {
  const child = (await listChildBoxes(source, parent)).find(({ type }) => types.includes(type));
  if (!child) throw new RangeError(`Box "${parent.type}" has no child of type ${types.join(' or ')}`);
  return child;
}

export function readBoxBody(source: ByteSource, { type, bodyStart, end }: Box): Promise<DataView> {
  if (end - bodyStart > MAX_BODY_BYTES) throw new RangeError(`Box "${type}" exceeds ${MAX_BODY_BYTES} bytes`);
  return readView(source, bodyStart, end);
}
