import memoize from 'lodash/memoize';

/** The code point of zero in the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Spellings that people type and that Intl does not produce. */
const INFORMAL_MARKERS: Record<string, string[]> = {
  AUD: ['au$', 'dollars'],
  CAD: ['c$', 'dollars'],
  CHF: ['fr', 'sfr'],
  CNY: ['元', 'rmb'],
  EUR: ['euro'],
  GBP: ['pounds'],
  INR: ['rs'],
  KRW: ['원'],
  RUB: ['р', 'руб'],
  USD: ['us$', 'dollars'],
  VND: ['đ'],
};

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns text with ASCII digits, separators, spaces and minus signs, and no direction marks. */
export function normalizeNumberText(text: string): string {
  return Array.from(text.normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/[\s'’]+/g, ' ')
    .trim();
}

/** Returns the separators of locale, read from a sample because iOS lacks formatToParts. */
export const getSeparators = memoize((locale: string) => {
  const sample = normalizeNumberText(new Intl.NumberFormat(locale).format(1234567.8));
  const separators = sample.replace(/\d/g, '');
  return {grouping: separators[0], decimal: separators[separators.length - 1]};
});

function normalizeMarker(text: string): string {
  return text.replace(/[\d.,\s]/g, '').toLowerCase();
}

/** Reports whether the normalized text is a code, symbol or name of currency. */
export function isCurrencyMarker(text: string, currency: string, locale: string): boolean {
  return listCurrencyMarkers(currency, locale).includes(normalizeMarker(text));
}

const listCurrencyMarkers = memoize(
  (currency: string, locale: string): string[] => {
    const samples = [locale, 'en'].flatMap(sampleLocale =>
      (['symbol', 'narrowSymbol', 'name'] as const).map(currencyDisplay =>
        new Intl.NumberFormat(sampleLocale, {style: 'currency', currency, currencyDisplay}).format(
          2,
        ),
      ),
    );
    return [currency, ...samples, ...(INFORMAL_MARKERS[currency] ?? [])].map(marker =>
      normalizeMarker(normalizeNumberText(marker)),
    );
  },
  (currency, locale) => `${currency} ${locale}`,
);
