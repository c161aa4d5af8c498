import {useTranslation} from 'react-i18next';
import type {SheetAction} from '../../components';
import {formatNameList} from '../../components/lists/nameList';
import {selectCanManage} from '../../core/bands/bandSelectors';
import {exportSongs} from '../../core/songs/songFileThunks';
import {selectSetlistNamesOfSong} from '../../core/songs/songSelectors';
import {deleteSong} from '../../core/songs/songThunks';
import {
  showToast,
  useAction,
  useAppSelector,
  useAppStore,
  useConfirm,
  useGoBack,
  useOnlineOnlyAction,
} from '../../hooks';
import type {Song} from '../../services/api';

/** Returns Export, and Delete for the song's creator or an admin. */
export function useSongActions(song: Song): (SheetAction | false)[] {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const store = useAppStore();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const onlineOnly = useOnlineOnlyAction();
  const canDelete = useAppSelector(state => selectCanManage(state, song));

  async function confirmAndDelete() {
    const names = selectSetlistNamesOfSong(store.getState(), song.id).map(name => `“${name}”`);
    const isConfirmed = await confirm({
      title: t('songs.view.deleteTitle', {title: song.title}),
      text:
        names.length > 0
          ? t('songs.view.deleteUsedText', {count: names.length, names: formatNameList(names)})
          : t('songs.view.deleteText'),
      confirmLabel: t('songs.view.delete'),
    });
    if (isConfirmed && (await runAction(() => store.dispatch(deleteSong(song.id))))) {
      goBack();
      showToast(t('songs.view.deleted'));
    }
  }

  return [
    {
      icon: 'tray-arrow-up',
      label: t('songs.exportOne'),
      hint: t('songs.exportHint'),
      onPress: () => runAction(() => store.dispatch(exportSongs([song], song.title))),
    },
    canDelete && {
      icon: 'trash-can-outline',
      label: t('songs.view.delete'),
      isDestructive: true,
      ...onlineOnly,
      onPress: confirmAndDelete,
    },
  ];
}
