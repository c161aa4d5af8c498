import memoize from 'lodash/memoize';
import {convertToMajorUnits, getFractionDigits} from './currency';
import {getSeparators} from './numberSymbols';

const getCurrencyFormat = memoize(
  (currency: string, locale: string, fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
  (...keys) => keys.join(' '),
);

/** Returns amountMinor as "£1,284.50", or "−£36.00" when it is negative. */
export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  const text = getCurrencyFormat(currency, locale, getFractionDigits(currency)).format(
    convertToMajorUnits(Math.abs(amountMinor), currency),
  );
  return amountMinor < 0 ? `−${text}` : text;
}

/** Is formatAmount with a plus sign before a positive amountMinor. */
export function formatSignedAmount(amountMinor: number, currency: string, locale: string): string {
  return (amountMinor > 0 ? '+' : '') + formatAmount(amountMinor, currency, locale);
}

/** Returns amountMinor rounded to major units, as "£600". */
export function formatRoundedAmount(amountMinor: number, currency: string, locale: string): string {
  return getCurrencyFormat(currency, locale, 0).format(convertToMajorUnits(amountMinor, currency));
}

/** Splits the result of formatAmount before its decimal separator: "£1,284" and ".50". */
export function formatAmountParts(amountMinor: number, currency: string, locale: string) {
  const text = formatAmount(amountMinor, currency, locale);
  const fractionIndex = getFractionDigits(currency) > 0 ? text.search(/[.,]\d+\D*$/) : -1;
  const splitIndex = fractionIndex === -1 ? text.length : fractionIndex;
  return {wholeText: text.slice(0, splitIndex), fractionText: text.slice(splitIndex)};
}

/** Returns amountMinor without symbol or grouping, as "1284,50": a form's initial text. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return convertToMajorUnits(amountMinor, currency)
    .toFixed(getFractionDigits(currency))
    .replace('.', getSeparators(locale).decimal);
}
