import {getFractionDigits} from './currency';
import {getSeparators, isCurrencyMarker, normalizeNumberText} from './numberSymbols';

export type AmountErrorCode = 'invalid_number' | 'not_positive' | 'too_many_decimals';
export type ParsedAmount = {amountMinor: number} | {errorCode: AmountErrorCode};

const MAX_TEXT_LENGTH = 60;
/** Captures the prefix, the number and the suffix. The point of "Fr." belongs to the prefix. */
const AMOUNT_PATTERN = /^(\D*?(?:[a-z]\.)?)([.,]?\d(?:[\d., ]*\d)?[.,]?)(\D*)$/i;
/** Groups of three digits, or of two before the last as in India, with one kind of separator. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?=([., ]))(?:(?:\1\d{3})*|(?:\1\d{2})*)\1\d{3}$/;

/** Returns the index of the decimal separator in numberText, or -1 when it has none. */
function findDecimalIndex(numberText: string, fractionDigits: number, locale: string): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1 || !GROUPED_PATTERN.test(numberText)) {
    return index;
  }
  const separator = numberText[index];
  if (numberText.indexOf(separator) < index) {
    return -1;
  }
  // One separator before three digits, as in "1.500", has two readings, so the locale decides.
  const {decimal, grouping} = getSeparators(locale);
  const isDecimal = separator === decimal || (separator !== grouping && fractionDigits >= 3);
  return isDecimal ? index : -1;
}

/**
 * Converts amountText to the minor unit of currency without floating-point arithmetic. It accepts
 * either decimal separator, digit grouping, and the code or symbol of currency but of no other.
 */
export function parseAmount(amountText: string, currency: string, locale: string): ParsedAmount {
  // "50,-" and "50:-" mean 50 with no minor units.
  const text = normalizeNumberText(amountText).replace(/(\d)[.,:]-+/, '$1');
  const match = text.length <= MAX_TEXT_LENGTH ? AMOUNT_PATTERN.exec(text) : null;
  if (!match) {
    return {errorCode: 'invalid_number'};
  }
  const [, prefix, numberText, suffix] = match;
  const markers = [prefix.replace(/[+-]/, ''), suffix].map(marker => marker.trim()).filter(Boolean);
  if (!markers.every(marker => isCurrencyMarker(marker, currency, locale))) {
    return {errorCode: 'invalid_number'};
  }

  const fractionDigits = getFractionDigits(currency);
  const decimalIndex = findDecimalIndex(numberText, fractionDigits, locale);
  const wholeText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  const isValidWhole =
    /^\d*$/.test(wholeText) ||
    (GROUPED_PATTERN.test(wholeText) &&
      (decimalIndex === -1 || !wholeText.includes(numberText[decimalIndex])));
  if (!isValidWhole || !/^\d*$/.test(fractionText)) {
    return {errorCode: 'invalid_number'};
  }
  if (fractionText.length > fractionDigits) {
    return {errorCode: 'too_many_decimals'};
  }

  const amountMinor = Number(
    wholeText.replace(/\D/g, '') + fractionText.padEnd(fractionDigits, '0'),
  );
  if (amountMinor === 0 || prefix.includes('-')) {
    return {errorCode: 'not_positive'};
  }
  return Number.isSafeInteger(amountMinor) ? {amountMinor} : {errorCode: 'invalid_number'};
}
