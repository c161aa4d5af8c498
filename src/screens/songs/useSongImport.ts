import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {selectSongs} from '../../core/songs/songSelectors';
import {importSongs, loadSongFile} from '../../core/songs/songFileThunks';
import type {SongImport} from '../../core/songs/songFileThunks';
import {planImport, toSongFields} from '../../domain/songImport';
import type {ImportPlan, SongFile} from '../../domain/songImport';
import {
  showErrorToast,
  showToast,
  useAppStore,
  useDevice,
  useUnsavedChangesGuard,
} from '../../hooks';
import {getErrorText} from '../../locales/i18n';

export interface ImportProgress {
  phase: 'reading' | 'saving';
  completedCount: number;
  totalCount: number;
}

interface Preview {
  files: SongFile[];
  plan: ImportPlan;
  /** Its IDs are made once, so that a retry repeats the same requests. */
  songImport: SongImport;
}

export interface SongImportFlow {
  /** Undefined until files are chosen. */
  plan: ImportPlan | undefined;
  progress: ImportProgress | undefined;
  /** Why the last upload stopped. */
  errorText: string | undefined;
  addFiles(): Promise<void>;
  saveSongs(): Promise<void>;
}

export function useSongImport(): SongImportFlow {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const {filePicker} = useDevice();
  const [importId] = useState(() => createUuid());
  const [preview, setPreview] = useState<Preview>();
  const [progress, setProgress] = useState<ImportProgress>();
  const [errorText, setErrorText] = useState<string>();
  const guard = useUnsavedChangesGuard(
    !!preview?.plan.newSongs.length && progress?.phase !== 'saving',
  );

  async function addFiles() {
    try {
      const pickedFiles = await filePicker.pickFiles({allowsMultiple: true});
      const files = [...(preview?.files ?? [])];
      for (const [index, file] of pickedFiles.entries()) {
        setProgress({phase: 'reading', completedCount: index + 1, totalCount: pickedFiles.length});
        files.push(await store.dispatch(loadSongFile(file)));
      }
      if (pickedFiles.length > 0) {
        const plan = planImport(files, selectSongs(store.getState()));
        const songs = plan.newSongs.map(song => ({...toSongFields(song), id: createUuid()}));
        setPreview({files, plan, songImport: {importId, songs}});
        setErrorText(undefined);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setProgress(undefined);
    }
  }

  async function saveSongs() {
    if (!preview) {
      return;
    }
    const reportProgress = (completedCount: number) =>
      setProgress({phase: 'saving', completedCount, totalCount: preview.songImport.songs.length});
    reportProgress(0);
    setErrorText(undefined);
    try {
      const count = await store.dispatch(importSongs(preview.songImport, reportProgress));
      showToast(t('songs.import.done', {count}));
      guard.closeEditor();
    } catch (error) {
      setErrorText(getErrorText(error));
      // The upload goes on when the user leaves the screen.
      if (!navigation.isFocused()) {
        showErrorToast(error);
      }
    } finally {
      setProgress(undefined);
    }
  }

  return {plan: preview?.plan, progress, errorText, addFiles, saveSongs};
}
