import Papa from 'papaparse';
import {formatAmountInput} from '../money';
import {getSeparators} from '../money/numberSymbols';

/** Text, or an amount in minor units. */
export type CsvCell = string | number;

const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses text with a line break, and formulas after leading white space.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/**
 * Returns rows as CSV that a spreadsheet in locale opens with amounts as numbers, and with text
 * that starts like a formula prefixed by an apostrophe. Amounts must not be negative.
 */
export function buildLedgerCsv(rows: CsvCell[][], currency: string, locale: string): string {
  const formatCell = (cell: CsvCell) =>
    typeof cell === 'number' ? formatAmountInput(cell, currency, locale) : cell;
  const csv = Papa.unparse(
    rows.map(row => row.map(formatCell)),
    {delimiter: getSeparators(locale).decimal === ',' ? ';' : ',', escapeFormulae: FORMULA_PATTERN},
  );
  // Without the mark, Excel reads UTF-8 in the system's legacy encoding.
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
