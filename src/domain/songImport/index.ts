export * from './batches';
export * from './chordLines';
export * from './chordProExport';
export * from './importPlan';
export * from './pastedSong';
export * from './songFile';
export {collapseSpaces} from './songProperties';
export * from './types';
