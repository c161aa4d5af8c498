export * from './ChordSheet';
export * from './KeyPickerSheet';
export * from './SongPickerSheet';
export * from './SongRow';
export * from './SongSearchField';
export * from './useSongSearch';
