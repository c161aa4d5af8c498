export {getFractionDigits} from './currency';
export * from './formatAmount';
export * from './parseAmount';
