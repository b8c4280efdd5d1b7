import { encodeUtf8 } from '../../../keys/encoding';
import type { ByteSource } from '../byte-source';
import type { Erasure } from './erasure';
import {
  BOX_HEADER_BYTES,
  listChildBoxes,
  readBoxBody,
  readFourLetters,
  readUint64,
  requireChildBox,
  type Box,
} from './mp4-boxes';

/** The children that playback needs, by parent. Cameras store a location in many others, so all others are erased. */
const RETAINED_CHILD_TYPES: Record<string, readonly string[] | undefined> = {
  root: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'edts', 'mdia', 'tapt'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};

const PLAYABLE_HANDLER_TYPES = ['vide', 'soun'];

/** Turns `box` into a `free` box of the same size, which players skip. */
function eraseBox({ start, end }: Box): Erasure {
  if (end - start < BOX_HEADER_BYTES) return { start, end };
  const header = Uint8Array.of(0, 0, 0, 0, ...encodeUtf8('free'));
  new DataView(header.buffer).setUint32(0, end - start);
  return { start, end, header };
}

async function isPlayableTrack(source: ByteSource, track: Box): Promise<boolean> {
  const handler = await requireChildBox(source, await requireChildBox(source, track, 'mdia'), 'hdlr');
  return PLAYABLE_HANDLER_TYPES.includes(readFourLetters(await readBoxBody(source, handler), 8));
}

/** Returns the ranges of the media data that hold the samples of `track`: one per run of adjacent samples. */
async function listSampleRanges(source: ByteSource, track: Box): Promise<Erasure[]> {
  let sampleTable = track;
  for (const type of ['mdia', 'minf', 'stbl']) sampleTable = await requireChildBox(source, sampleTable, type);
  const offsetsBox = await requireChildBox(source, sampleTable, 'stco', 'co64');
  const offsets = await readBoxBody(source, offsetsBox);
  const runLengths = await readBoxBody(source, await requireChildBox(source, sampleTable, 'stsc'));
  const sizes = await readBoxBody(source, await requireChildBox(source, sampleTable, 'stsz'));

  const uniformSize = sizes.getUint32(4);
  const ranges: Erasure[] = [];
  let runLengthIndex = 0;
  let sampleCount = 0;
  let firstSample = 0;
  for (let run = 0; run < offsets.getUint32(4); run += 1) {
    // An `stsc` entry is the 1-based index of the first run that it applies to, then that run's sample count.
    const entryOffset = 8 + 12 * runLengthIndex;
    if (runLengthIndex < runLengths.getUint32(4) && runLengths.getUint32(entryOffset) === run + 1) {
      sampleCount = runLengths.getUint32(entryOffset + 4);
      runLengthIndex += 1;
    }
    const start = offsetsBox.type === 'co64' ? readUint64(offsets, 8 + 8 * run) : offsets.getUint32(8 + 4 * run);
    const byteCount = uniformSize === 0 ? sumSampleSizes(sizes, firstSample, sampleCount) : uniformSize * sampleCount;
    ranges.push({ start, end: start + byteCount });
    firstSample += sampleCount;
  }
  return ranges;
}

function sumSampleSizes(sizes: DataView, firstSample: number, sampleCount: number): number {
  let byteCount = 0;
  for (let index = 0; index < sampleCount; index += 1) byteCount += sizes.getUint32(12 + 4 * (firstSample + index));
  return byteCount;
}

async function listErasuresIn(source: ByteSource, parent: Box): Promise<Erasure[]> {
  const retainedTypes = RETAINED_CHILD_TYPES[parent.type];
  if (!retainedTypes) return [];
  const children = await listChildBoxes(source, parent);
  const erasures: Erasure[][] = [];
  for (const child of children) {
    if (!retainedTypes.includes(child.type)) {
      erasures.push([eraseBox(child)]);
    } else if (child.type === 'trak' && !(await isPlayableTrack(source, child))) {
      // Action cameras and drones record a GPS trace as a data or subtitle track.
      if (children.some(({ type }) => type === 'mvex')) throw new RangeError('Fragmented data tracks are unsupported');
      erasures.push([eraseBox(child)], await listSampleRanges(source, child));
    } else {
      erasures.push(await listErasuresIn(source, child));
    }
  }
  return erasures.flat();
}

/** Lists everything but the picture and the sound. Throws `RangeError` for a malformed file. */
export async function listMp4Erasures(source: ByteSource): Promise<Erasure[]> {
  const root = { type: 'root', start: 0, bodyStart: 0, end: source.byteCount };
  await requireChildBox(source, root, 'moov');
  await requireChildBox(source, root, 'mdat');
  return listErasuresIn(source, root);
}
