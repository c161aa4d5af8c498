export * from './chart';
export * from './chartWords';
export * from './chord';
export * from './keys';
