export * from './beat';
export * from './position';
export * from './scrolling';
export * from './snapshot';
