export * from './DurationBar';
export * from './rowTexts';
