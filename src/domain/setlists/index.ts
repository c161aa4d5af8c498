export * from './items';
export * from './linkedEvent';
export * from './outline';
