// Intl's digit counts differ between system versions, and all phones must agree on a minor unit.
const CURRENCIES_BY_FRACTION_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const fractionDigitsByCurrency = new Map(
  Object.entries(CURRENCIES_BY_FRACTION_DIGITS).flatMap(([digitCount, currencies]) =>
    currencies.split(' ').map(currency => [currency, Number(digitCount)] as const),
  ),
);

/** Returns the number of digits in the ISO 4217 minor unit of currency. */
export function getFractionDigits(currency: string): number {
  return fractionDigitsByCurrency.get(currency) ?? 2;
}

/** Returns amountMinor in major units. Formatting the result is exact up to 15 digits. */
export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getFractionDigits(currency);
}
