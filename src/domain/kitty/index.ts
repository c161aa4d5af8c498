export * from './chartScale';
export * from './ledger';
export * from './ledgerCsv';
