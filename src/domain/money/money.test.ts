import fc from 'fast-check';
import amountCases from '../../../fixtures/amounts.json';
import {
  formatAmount,
  formatAmountInput,
  formatAmountParts,
  formatSignedAmount,
  parseAmount,
} from '.';

const MAX_LEDGER_TOTAL_MINOR = 999_999_999_999_999;
const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR', 'CHF', 'DKK', 'BRL', 'HUF');
const locales = fc.constantFrom(
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'ja-JP',
  'da-DK',
  'ar-KW',
  'fa-IR',
  'es-ES',
  'he-IL',
);
const amounts = fc.oneof(
  fc.integer({min: 1, max: 99_999}),
  fc.integer({min: 1, max: MAX_LEDGER_TOTAL_MINOR}),
);

describe('parseAmount', () => {
  it.each(amountCases)('handles the fixture: $note', fixture => {
    expect(parseAmount(fixture.amountText, fixture.currency, fixture.locale)).toEqual({
      amountMinor: fixture.expectedMinor,
      errorCode: fixture.expectedErrorCode,
    });
  });

  it.each([
    ['.5', 'USD', 'en-US', 50],
    ['$.50', 'USD', 'en-US', 50],
    ['12.', 'USD', 'en-US', 1200],
    ['12.50', 'EUR', 'de-DE', 1250],
    ['1.234,50', 'EUR', 'en-IE', 123450],
    ['1.500', 'EUR', 'fr-FR', 150000],
    ['12,50 €', 'EUR', 'de-DE', 1250],
    ['50,- €', 'EUR', 'de-DE', 5000],
    ['usd 20', 'USD', 'en-US', 2000],
    ['$20', 'CAD', 'en-US', 2000],
    ["Fr. 1'250.–", 'CHF', 'de-CH', 125000],
    ['Rs.500', 'INR', 'en-IN', 50000],
    ['1,23,456.70', 'INR', 'en-IN', 12345670],
    ['１２，０００円', 'JPY', 'ja-JP', 12000],
    ['١٢٫٥', 'KWD', 'ar-KW', 12500],
    ['0,250', 'KWD', 'en-KW', 250],
    ['1.250', 'TND', 'fr-TN', 1250],
  ])('reads %s as %s in %s', (amountText, currency, locale, amountMinor) => {
    expect(parseAmount(amountText, currency, locale)).toEqual({amountMinor});
  });

  it.each([
    ['', 'invalid_number'],
    ['.', 'invalid_number'],
    ['5k', 'invalid_number'],
    ['1e3', 'invalid_number'],
    ['€80', 'invalid_number'],
    ['12 50', 'invalid_number'],
    ['1,2,3', 'invalid_number'],
    ['1.234.5', 'invalid_number'],
    ['10-20', 'invalid_number'],
    ['12..', 'invalid_number'],
    ['..5', 'invalid_number'],
    ['99999999999999999', 'invalid_number'],
    ['-5', 'not_positive'],
    ['−$5.00', 'not_positive'],
    ['1.500', 'too_many_decimals'],
  ])('refuses "%s" with %s', (amountText, errorCode) => {
    expect(parseAmount(amountText, 'USD', 'en-US')).toEqual({errorCode});
  });

  it.each([
    ['formatAmount', formatAmount],
    ['formatAmountInput', formatAmountInput],
  ])('is the exact inverse of %s', (_name, format) => {
    fc.assert(
      fc.property(amounts, currencies, locales, (amountMinor, currency, locale) => {
        const amountText = format(amountMinor, currency, locale);
        expect(parseAmount(amountText, currency, locale)).toEqual({amountMinor});
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('formatSignedAmount', () => {
  it.each([
    [45000, '+£450.00'],
    [-3600, '−£36.00'],
    [0, '£0.00'],
  ])('formats %i as %s', (amountMinor, expectedText) => {
    expect(formatSignedAmount(amountMinor, 'GBP', 'en-GB')).toBe(expectedText);
  });
});

describe('formatAmountParts', () => {
  it.each([
    ['GBP', 'en-GB', '£1,284', '.50'],
    ['EUR', 'de-DE', '1.284', ',50\u00a0€'],
    ['JPY', 'en-US', '¥128,450', ''],
  ])(
    'splits %s in %s before the decimal separator',
    (currency, locale, wholeText, fractionText) => {
      expect(formatAmountParts(128450, currency, locale)).toEqual({wholeText, fractionText});
    },
  );
});

it.each([
  ['250:-', 'SEK', 'sv-SE'],
  ['US$250', 'USD', 'en-US'],
  ['C$250', 'CAD', 'en-CA'],
  ['250 руб.', 'RUB', 'ru-RU'],
])('parseAmount reads the informal %s', (amountText, currency, locale) => {
  expect(parseAmount(amountText, currency, locale)).toEqual({amountMinor: 25000});
});
