import { CHUNK_BYTES } from '../../../keys/file-cipher';
import type { ByteSource } from '../byte-source';
import type { Erasure } from './erasure';

// A WebM file is a tree of EBML elements (RFC 8794): a variable-length id, a variable-length size, then the body.

const SEGMENT_ID = 0x18538067;
const TAGS_ID = 0x1254c367;
const ATTACHMENTS_ID = 0x1941a469;
const VOID_ID = 0xec;
const MAX_HEADER_BYTES = 12;
const VOID_HEADER_BYTES = 6;
const FIVE_BYTE_SIZE_MARKER = 0x08;

interface ElementHeader {
  id: number;
  headerBytes: number;
  /** `null` if unknown, as in a live recording. */
  bodyBytes: number | null;
}

/** Returns the bytes of the variable-length integer at `offset`. Its first byte's leading zeros give its length. */
function sliceVariableInteger(bytes: Uint8Array, offset: number): Uint8Array {
  const length = Math.clz32(bytes[offset] ?? 0) - 23;
  if (length > 8 || offset + length > bytes.length) throw new RangeError('Invalid EBML integer');
  return bytes.subarray(offset, offset + length);
}

function decodeBigEndian(bytes: Iterable<number>): number {
  return [...bytes].reduce((value, byte) => value * 256 + byte, 0);
}

function parseElementHeader(bytes: Uint8Array, offset: number): ElementHeader {
  const id = sliceVariableInteger(bytes, offset);
  const size = sliceVariableInteger(bytes, offset + id.length);
  const [firstByte = 0, ...otherBytes] = size;
  const valueMask = 0xff >> size.length;
  const isUnknown = (firstByte & valueMask) === valueMask && otherBytes.every((byte) => byte === 0xff);
  return {
    id: decodeBigEndian(id),
    headerBytes: id.length + size.length,
    bodyBytes: isUnknown ? null : decodeBigEndian([firstByte & valueMask, ...otherBytes]),
  };
}

/** Turns a range into a Void element, which players skip. */
function eraseElement(start: number, end: number): Erasure {
  const header = Uint8Array.of(VOID_ID, FIVE_BYTE_SIZE_MARKER, 0, 0, 0, 0);
  new DataView(header.buffer).setUint32(2, end - start - VOID_HEADER_BYTES);
  return { start, end, header };
}

/** Lists the file's tags and attachments. Throws `RangeError` for a malformed file. */
export async function listWebmErasures(source: ByteSource): Promise<Erasure[]> {
  const erasures: Erasure[] = [];
  let buffer = { start: 0, bytes: new Uint8Array() };
  for (let offset = 0; offset < source.byteCount;) {
    if (offset + MAX_HEADER_BYTES > buffer.start + buffer.bytes.length) {
      buffer = { start: offset, bytes: await source.readRange(offset, offset + CHUNK_BYTES) };
    }
    const { id, headerBytes, bodyBytes } = parseElementHeader(buffer.bytes, offset - buffer.start);
    // Skipping only the header of a container continues with its children.
    const end = offset + headerBytes + (id === SEGMENT_ID ? 0 : (bodyBytes ?? 0));
    if ((id === TAGS_ID || id === ATTACHMENTS_ID) && bodyBytes) erasures.push(eraseElement(offset, end));
    offset = end;
  }
  return erasures;
}
