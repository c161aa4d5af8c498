import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenFrame, ScreenHeader} from '../../components';
import {SongPickerSheet} from '../../components/music';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {setlistDraftDiscarded} from '../../core/setlists/setlistDraftsSlice';
import {selectSetlistDraft, selectSongsById} from '../../core/setlists/setlistSelectors';
import {buildOutline} from '../../domain/setlists';
import type {SetlistContent} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {useAppDispatch, useAppSelector, useDateFormats} from '../../hooks';
import {BuilderActionBar} from './BuilderActionBar';
import {BuilderHero} from './BuilderHero';
import {BuilderList} from './BuilderList';
import type {BuilderListHandle} from './BuilderList';
import {CreateSetlistSheet} from './CreateSetlistSheet';
import {ExportSheet} from './ExportSheet';
import {RefusedDraftBanner} from './RefusedDraftBanner';
import {RowSheets} from './RowSheets';
import {SetlistMenu} from './SetlistMenu';
import {useLinkedEvents} from './useLinkedEvents';
import {useSetlistEditor} from './useSetlistEditor';

type SheetName = 'menu' | 'row' | 'songs' | 'copy' | 'export';

interface SetlistBuilderProps {
  setlistId: string;
  content: SetlistContent;
  onCopyCreated(copyId: string): void;
}

export function SetlistBuilder({setlistId, content, onCopyCreated}: SetlistBuilderProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {formatDateWithWeekday} = useDateFormats();
  const editor = useSetlistEditor(setlistId);
  const event = useLinkedEvents()(setlistId);
  const draft = useAppSelector(state => selectSetlistDraft(state, setlistId));
  const isOffline = useAppSelector(selectIsOffline);
  const songsById = useAppSelector(selectSongsById);
  const outline = useMemo(() => buildOutline(content.items, songsById), [content.items, songsById]);
  const list = useRef<BuilderListHandle>(null);
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const [selectedItemId, setSelectedItemId] = useState<string>();

  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });
  const openRowMenu = useCallback((itemId: string) => {
    setSelectedItemId(itemId);
    setOpenSheet('row');
  }, []);

  function openCopy(copyId: string) {
    if (draft?.errorCode) {
      dispatch(setlistDraftDiscarded(setlistId));
    }
    onCopyCreated(copyId);
  }

  const {rows} = outline;
  const selectedRow = rows.find(row => row.item.id === selectedItemId);
  const draftStatus = t(isOffline || draft?.errorCode ? 'setlists.notSaved' : 'setlists.saving');
  return (
    <ScreenFrame
      hasHero
      offlineText={t('setlists.offlineText')}
      notice={
        draft?.errorCode ? (
          <RefusedDraftBanner draft={draft} onCopy={() => setOpenSheet('copy')} />
        ) : null
      }
      header={
        <ScreenHeader
          title={content.name}
          subtitle={joinDetails(
            event && formatDateWithWeekday(event.date),
            draft ? draftStatus : t('setlists.saved'),
          )}
          actions={[
            {
              icon: 'play-circle-outline',
              label: t('setlists.startGig'),
              isDisabled: rows.length === 0,
              onPress: () => navigation.navigate('GigMode', {setlistId}),
            },
            {
              icon: 'dots-vertical',
              label: t('common.moreOptions'),
              onPress: () => setOpenSheet('menu'),
            },
          ]}
        />
      }
      footer={
        <BuilderActionBar
          canExport={rows.length > 0}
          onAddSongs={() => setOpenSheet('songs')}
          onAddBreak={() => {
            list.current?.revealAppendedRows();
            editor.addBreak();
          }}
          onExport={() => setOpenSheet('export')}
        />
      }>
      <BuilderList
        ref={list}
        outline={outline}
        header={<BuilderHero outline={outline} />}
        emptyState={
          <EmptyState
            icon="playlist-plus"
            title={t('setlists.noRowsTitle')}
            text={t('setlists.noRowsText')}
            action={{
              icon: 'plus',
              label: t('setlists.addSongs'),
              onPress: () => setOpenSheet('songs'),
            }}
          />
        }
        onRowPress={openRowMenu}
        onMove={editor.moveItemBy}
      />
      {selectedRow && (
        <RowSheets
          {...getSheetProps('row')}
          row={selectedRow}
          isFirst={selectedRow === rows[0]}
          isLast={selectedRow === rows.at(-1)}
          editor={editor}
        />
      )}
      <SongPickerSheet
        {...getSheetProps('songs')}
        allowsMultiple
        title={t('setlists.addSongs')}
        addedSongIds={content.items.flatMap(item => item.songId ?? [])}
        onSelect={songs => {
          list.current?.revealAppendedRows();
          editor.addSongs(songs);
        }}
      />
      <SetlistMenu
        {...getSheetProps('menu')}
        setlistId={setlistId}
        name={content.name}
        onRename={editor.renameSetlist}
        onDuplicate={() => setOpenSheet('copy')}
      />
      <CreateSetlistSheet
        {...getSheetProps('copy')}
        title={t('setlists.conflict.saveAsNew')}
        content={{name: t('setlists.copyName', {name: content.name}), items: content.items}}
        onCreated={openCopy}
      />
      <ExportSheet
        {...getSheetProps('export')}
        setlistName={content.name}
        outline={outline}
        eventDate={event?.date}
      />
    </ScreenFrame>
  );
}
