// Exports are named, because `export *` would load every module at start, with its libraries.
export {calculateChartStep} from './chartScale';
export {
  calculateMemberTotals,
  calculateMonthlyTotals,
  calculateTotals,
  getEntryMonth,
  getSignedAmount,
  isConfirmed,
  splitFee,
} from './ledger';
export type {LedgerEntry, MemberTotals} from './ledger';
export {buildLedgerCsv} from './ledgerCsv';
export type {CsvCell} from './ledgerCsv';
