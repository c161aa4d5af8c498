import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import type {SheetAction} from '../../components';
import {KeyPickerSheet} from '../../components/music';
import {getRowTitle} from '../../components/setlists';
import type {SetlistRow} from '../../domain/setlists';
import {useConfirm} from '../../hooks';
import {RowDetailsSheet} from './RowDetailsSheet';
import type {SetlistEditor} from './useSetlistEditor';

interface RowSheetsProps {
  row: SetlistRow;
  isFirst: boolean;
  isLast: boolean;
  editor: SetlistEditor;
  isOpen: boolean;
  onClose(): void;
}

/** The menu of one row, and the sheets that it opens. */
export function RowSheets({row, isFirst, isLast, editor, isOpen, onClose}: RowSheetsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'key' | 'details'>();
  const closeSheet = () => setOpenSheet(undefined);
  const {item} = row;
  const isBreak = row.type === 'break';
  const song = isBreak ? undefined : row.song;
  const noteLabel = t(item.note ? 'setlists.editNote' : 'setlists.addNote');
  const detailsLabel = isBreak ? t('setlists.editBreak') : noteLabel;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('setlists.removeRowTitle', {title: getRowTitle(row)}),
      text: t(song ? 'setlists.removeSongText' : 'setlists.removeRowText'),
      confirmLabel: t('setlists.removeRowConfirm'),
    });
    if (isConfirmed) {
      editor.removeItem(item.id);
    }
  }

  const actions: (SheetAction | false)[] = [
    !!song && {
      icon: 'music-accidental-sharp',
      label: t('setlists.changeKey'),
      hint: t('setlists.changeKeyHint'),
      onPress: () => setOpenSheet('key'),
    },
    {
      icon: isBreak ? 'pencil-outline' : 'note-text-outline',
      label: detailsLabel,
      onPress: () => setOpenSheet('details'),
    },
    !isFirst && {
      icon: 'arrow-up',
      label: t('setlists.moveUp'),
      onPress: () => editor.moveItemBy(item.id, -1),
    },
    !isLast && {
      icon: 'arrow-down',
      label: t('setlists.moveDown'),
      onPress: () => editor.moveItemBy(item.id, 1),
    },
    !isBreak && {
      icon: 'coffee-outline',
      label: t('setlists.addBreakBelow'),
      onPress: () => editor.addBreak(item.id),
    },
    !!song && {
      icon: 'music-note',
      label: t('setlists.openSong'),
      onPress: () => navigation.navigate('Song', {songId: song.id}),
    },
    {
      icon: 'playlist-remove',
      label: t('setlists.removeRow'),
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];

  return (
    <>
      <ActionSheet title={getRowTitle(row)} actions={actions} isOpen={isOpen} onClose={onClose} />
      <KeyPickerSheet
        isOpen={openSheet === 'key'}
        onClose={closeSheet}
        value={item.key}
        songKey={song?.key}
        onSelect={key => editor.updateItem(item.id, {key})}
        onReset={item.key ? () => editor.updateItem(item.id, {key: undefined}) : undefined}
      />
      <RowDetailsSheet
        title={detailsLabel}
        isOpen={openSheet === 'details'}
        onClose={closeSheet}
        item={item}
        onChange={changes => editor.updateItem(item.id, changes)}
      />
    </>
  );
}
