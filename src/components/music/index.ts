export * from './ChordSheet';
export * from './KeyBadge';
export * from './KeyPickerSheet';
export * from './SongPickerSheet';
export * from './SongRow';
export * from './useSongSearch';
