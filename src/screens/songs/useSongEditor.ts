import {StackActions, useNavigation} from '@react-navigation/native';
import type {FormikProps} from 'formik';
import {isEqual} from 'lodash';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useForm} from '../../components';
import {createSong, fetchSong, updateSong} from '../../core/songs/songThunks';
import {
  useAction,
  useAppDispatch,
  useConfirm,
  useConfirmDiscard,
  useUnsavedChangesGuard,
} from '../../hooks';
import type {Draft} from '../../hooks';
import {hasErrorCode} from '../../services/api';
import type {Song} from '../../services/api';
import {createSongSchema, fromFormValues, toFormValues} from './songForm';
import type {SongFormValues} from './songForm';

/** The song that an edit started from. version is absent until the song is stored. */
interface EditBase {
  songId: string;
  version?: number;
  values: SongFormValues;
}

export interface SongDraft {
  base: EditBase;
  values: SongFormValues;
}

export interface SongEditor {
  form: FormikProps<SongFormValues>;
  baseValues: SongFormValues;
  hasRestoredDraft: boolean;
  /** After a confirmation, drops the restored draft and shows the stored song or an empty form. */
  resetDraft(): Promise<void>;
  /** The newer stored song that refused the last save. */
  conflictingSong: Song | undefined;
  dismissConflict(): void;
  /** Saves values over conflictingSong. */
  resolveConflict(values: SongFormValues): void;
  /** Closes the editor without saving. */
  discardChanges(): void;
}

function createBase(song: Song | undefined): EditBase {
  return {songId: song?.id ?? createUuid(), version: song?.version, values: toFormValues(song)};
}

/** Edits song, or a new song when it is undefined. Every change is kept in draft until it is saved or discarded. */
export function useSongEditor(song: Song | undefined, draft: Draft<SongDraft>): SongEditor {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const {runAction} = useAction();
  const [base, setBase] = useState(() => draft.initialValue?.base ?? createBase(song));
  const [initialValues] = useState(draft.initialValue?.values ?? base.values);
  const [hasRestoredDraft, setHasRestoredDraft] = useState(draft.initialValue !== undefined);
  const [conflictingSong, setConflictingSong] = useState<Song>();
  const schema = useMemo(
    () => createSongSchema(base.version === undefined ? undefined : base.values),
    [base],
  );
  const form = useForm({initialValues, schema, onSubmit: values => saveSong(values, base)});
  const hasChanges = !isEqual(form.values, base.values);
  const guard = useUnsavedChangesGuard(hasChanges, draft.clearDraft);

  useEffect(() => {
    if (hasChanges) {
      draft.saveDraft({base, values: form.values});
    } else {
      draft.clearDraft();
    }
  }, [base, draft, form.values, hasChanges]);

  function closeEditor() {
    draft.clearDraft();
    guard.closeEditor();
  }

  async function saveNewSong(songId: string, values: SongFormValues) {
    await dispatch(createSong(songId, fromFormValues(values)));
    draft.clearDraft();
    guard.markSaved();
    navigation.dispatch(StackActions.popTo('Song', {songId}));
  }

  async function offerNewSong(values: SongFormValues) {
    const isConfirmed = await confirm({
      title: t('songs.editor.deletedTitle'),
      text: t('songs.editor.deletedText'),
      confirmLabel: t('songs.editor.deletedAction'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await saveNewSong(createUuid(), values);
    }
  }

  async function saveSong(values: SongFormValues, {songId, version}: EditBase) {
    try {
      if (version === undefined) {
        await saveNewSong(songId, values);
      } else {
        await dispatch(updateSong(songId, version, fromFormValues(values)));
        closeEditor();
      }
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        await openConflict(values);
      } else if (hasErrorCode(error, 'resource_deleted')) {
        await offerNewSong(values);
      } else {
        throw error;
      }
    }
  }

  async function openConflict(values: SongFormValues) {
    const storedSong = await dispatch(fetchSong(base.songId));
    // An earlier save may have succeeded and lost its response.
    if (isEqual(toFormValues(storedSong), toFormValues(fromFormValues(values)))) {
      closeEditor();
    } else {
      setConflictingSong(storedSong);
    }
  }

  return {
    form,
    baseValues: base.values,
    hasRestoredDraft,
    conflictingSong,
    async resetDraft() {
      const isConfirmed = await confirmDiscard();
      if (!isConfirmed) {
        return;
      }
      const newBase = createBase(song);
      setBase(newBase);
      setHasRestoredDraft(false);
      form.resetForm({values: newBase.values});
    },
    dismissConflict: () => setConflictingSong(undefined),
    async resolveConflict(values) {
      const newBase = createBase(conflictingSong);
      setConflictingSong(undefined);
      setBase(newBase);
      form.setValues(values);
      await runAction(() => saveSong(values, newBase));
    },
    discardChanges: closeEditor,
  };
}
