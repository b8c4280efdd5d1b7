import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCY_CODES } from './currency';
import { formatMoney } from './format-money';
import { MAX_AMOUNT_MINOR } from './minor-units';
import { parseAmount } from '../../../index';
import { formatAmountInput } from './parse-amount';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const currencyArbitrary = fc.constantFrom(...CURRENCY_CODES);

test.each([
  ['72,50', 'USD', 'en-US', 7250],
  ['72.50', 'EUR', 'de-DE', 7250],
  ['1.240,75', 'USD', 'en-US', 124075],
  ['$1,240.75', 'USD', 'de-DE', 124075],
  ['1\u202f240,75 €', 'EUR', 'fr-FR', 124075],
  ['CHF 1’240.75', 'CHF', 'de-CH', 124075],
  ['1,00,000', 'INR', 'en-IN', 10_000_000],
  ['1,240', 'USD', 'en-US', 124000],
  ['1.240', 'EUR', 'de-DE', 124000],
  ['$20', 'CAD', 'en-US', 2000],
  ['kr.50', 'DKK', 'da-DK', 5000],
  ['20 usd', 'USD', 'en-US', 2000],
  [' .5 ', 'USD', 'en-US', 50],
  ['90.', 'USD', 'en-US', 9000],
  ['19.99', 'USD', 'en-US', 1999],
  ['10000', 'JPY', 'en-US', 10000],
  ['￥１０，０００', 'JPY', 'ja-JP', 10000],
  ['10.000', 'KWD', 'en-US', 10000],
  ['١٠٫٥٠٠', 'KWD', 'ar-KW', 10500],
  ['1500.50', 'HUF', 'hu-HU', 150050],
  ['12.34', 'MGA', 'en-US', 1234],
])('reads %s as %s in %s', (text, currency, locale, minor) => {
  expect(parseAmount(text, currency, locale)).toEqual({ minor });
});

test.each([
  ['1.240', 'USD', 'en-US'],
  ['1,240', 'EUR', 'de-DE'],
  ['1,240', 'KWD', 'en-US'],
  ['10.000', 'KWD', 'de-DE'],
  ['10.000', 'JPY', 'en-US'],
])('questions %s as %s in %s', (text, currency, locale) => {
  expect(parseAmount(text, currency, locale)).toEqual({ problem: expect.stringContaining('two ways') });
});

test.each([
  ['', 'USD', 'Enter an amount.'],
  ['ninety', 'USD', 'Enter an amount such as 72.50.'],
  ['1,24,5', 'USD', 'Enter an amount such as 72.50.'],
  ['1e3', 'USD', 'Enter an amount such as 72.50.'],
  ['12 50', 'USD', 'Enter an amount such as 72.50.'],
  ['5k', 'USD', 'This amount is in USD. Remove “k” or change the currency.'],
  ['€20', 'USD', 'This amount is in USD. Remove “€” or change the currency.'],
  ['0', 'USD', 'The amount must be at least $0.01.'],
  ['-5', 'USD', 'The amount must be at least $0.01.'],
  ['0.125', 'USD', 'USD amounts have at most 2 decimals.'],
  ['10.5', 'JPY', 'JPY amounts have no decimals.'],
  ['100000.01', 'USD', 'The amount can be at most $100,000.00.'],
  ['10000001', 'JPY', 'The amount can be at most ¥10,000,000.'],
  ['10000.001', 'KWD', 'The amount can be at most KWD\u00a010,000.000.'],
  ['9'.repeat(40), 'USD', 'The amount can be at most $100,000.00.'],
  ['5', 'ABC', 'Choose a currency from the list.'],
])('refuses %j as %s', (text, currency, problem) => {
  expect(parseAmount(text, currency, 'en-US')).toEqual({ problem });
});

test('reads back the text of an amount field in every locale', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'ar-KW');
  const property = fc.property(amountArbitrary, currencyArbitrary, localeArbitrary, (minor, currency, locale) => {
    expect(parseAmount(formatAmountInput(minor, currency, locale), currency, locale)).toEqual({ minor });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('reads back a displayed amount', () => {
  const property = fc.property(amountArbitrary, currencyArbitrary, (minor, currency) => {
    expect(parseAmount(formatMoney(minor, currency), currency, 'en-US')).toEqual({ minor });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
