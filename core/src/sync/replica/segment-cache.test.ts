import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { auditEvents, members } from '../system-tables';
import { MAX_CACHED_PAGED_ROWS, SegmentCache } from './segment-cache';

const HALF_LIMIT_SEGMENT = { opened: range(MAX_CACHED_PAGED_ROWS / 2).map((sequence) => ({ sequence })), sealed: [] };

function createCache(table, keys) {
  const cache = new SegmentCache();
  for (const key of keys) cache.setSegment(table, key, HALF_LIMIT_SEGMENT, true);
  return cache;
}

it('evicts the least recently used paged segment beyond the row limit', () => {
  const cache = createCache(auditEvents, ['first', 'second']);

  cache.getSegment('first');
  cache.setSegment(auditEvents, 'third', HALF_LIMIT_SEGMENT, true);

  expect(cache.listKeys()).toEqual(['first', 'third']);
});

it('counts the rows of a replaced segment once', () => {
  expect(createCache(auditEvents, ['first', 'second', 'second']).listKeys()).toEqual(['first', 'second']);
});

it('evicts no segment of an eager table', () => {
  expect(createCache(members, ['first', 'second', 'third']).listKeys()).toEqual(['first', 'second', 'third']);
});
