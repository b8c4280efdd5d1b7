import { expect, test } from 'vitest';
import { containsAllTerms, parseQuery } from './matching';

test.each([
  ['  Lake   HOUSE ', ['lake', 'house']],
  ['“lake house” april', ['lake house', 'april']],
  ['"lake house', ['lake', 'house']],
  ['会议\u3000晚餐', ['会议', '晚餐']],
  [' "" ', []],
])('the query %j has the terms %j', (query, expectedTerms) => {
  expect(parseQuery(query)).toEqual(expectedTerms);
});

test.each([
  ['GENEVE hotel', 'Hôtel Lac, Genève'],
  ['núñez', 'Jose Nunez'],
  ['strasse', 'Hauptstraße'],
  ['lodz soren', 'Søren in Łódź'],
  ['istanbul', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣΤΡΩΜΑ'],
  ["haven't", 'I haven’t'],
  ['晚餐', '我们周四一起吃晚餐吧'],
  ['ガイド', 'ｶﾞｲﾄﾞを読む'],
  ['회의', '다음 회의는 목요일'],
  ['cfo', 'ＣＦＯ'],
  ['"lake house"', 'the lake\nhouse'],
])('%j matches %j', (query, text) => {
  expect(containsAllTerms(text, parseQuery(query))).toBe(true);
});

test.each([
  ['lake cabin', 'the lake house'],
  ['"house lake"', 'the lake house'],
  ['하', '한국'],
  ['かき', 'かぎ'],
])('%j does not match %j', (query, text) => {
  expect(containsAllTerms(text, parseQuery(query))).toBe(false);
});
