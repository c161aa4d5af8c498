import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  formatChordProFiles,
  readSongFile,
  rejectFile,
  splitIntoBatches,
} from '../../domain/songImport';
import type {SongFile} from '../../domain/songImport';
import {MAX_SONG_FILE_BYTES} from '../../domain/songLimits';
import {fieldLimits} from '../../services/api';
import type {CreateSongRequest, Song} from '../../services/api';
import type {PickedFile} from '../../services/device/types';
import {callApi} from '../callApi';
import {selectActiveBandId} from '../resources/resourceSelectors';
import {recordsSaved} from '../resources/resourcesSlice';
import type {AppThunk} from '../types';

/** Far below the server's 4 MB, so that a batch uploads within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = 256 * 1024;

/** Never rejects: a file that cannot be read becomes a problem of that file. */
export const loadSongFile =
  (file: PickedFile): AppThunk<Promise<SongFile>> =>
  async (_dispatch, _getState, {device}) => {
    const fileName = file.name;
    if ((file.sizeBytes ?? 0) > MAX_SONG_FILE_BYTES) {
      return {fileName, ...rejectFile('file_too_large')};
    }
    try {
      return {fileName, ...readSongFile(fileName, await device.filePicker.readBytes(file))};
    } catch {
      return {fileName, ...rejectFile('file_unreadable')};
    }
  };

export interface SongImport {
  importId: string;
  songs: CreateSongRequest[];
}

/**
 * Uploads songImport in batches, and resolves with the number of its songs that are stored.
 * After a rejection, the same songImport can be sent again.
 */
export const importSongs =
  (
    {importId, songs}: SongImport,
    onProgress: (sentCount: number) => void,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const bandId = selectActiveBandId(getState());
    const batches = splitIntoBatches(songs, {
      maxItemCount: fieldLimits.ImportSongsRequest.songs.maxItems,
      maxByteCount: MAX_BATCH_BYTES,
      serializeItem: song => JSON.stringify(song),
    });
    let sentCount = 0;
    let storedCount = 0;
    for (const batch of batches) {
      const {items} = await dispatch(
        callApi('importSongs', {bandId, importSongsRequest: {importId, songs: batch}}),
      );
      dispatch(recordsSaved({bandId, resourceType: 'songs', records: items}));
      sentCount += batch.length;
      storedCount += items.length;
      onProgress(sentCount);
    }
    return storedCount;
  };

/** Opens the share sheet with songs as ChordPro, once for each file that they need. */
export const exportSongs =
  (songs: Song[], baseName: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {device}) => {
    const texts = formatChordProFiles(songs);
    for (const [index, text] of texts.entries()) {
      const name = texts.length > 1 ? `${baseName} ${index + 1}.cho` : `${baseName}.cho`;
      await device.sharing.shareBytes({name, mime: 'text/plain', bytes: utf8fromStringLoose(text)});
    }
  };
