import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  Button,
  ChipRow,
  EmptyState,
  FilterChip,
  Hero,
  HeroTitle,
  IconButton,
  ListScreen,
  Skeleton,
  TabHeader,
} from '../../components';
import type {IconName} from '../../components';
import {SongRow, SongSearchField, useSongSearch} from '../../components/music';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {selectSongKeys, selectSortedSongs} from '../../core/songs/songSelectors';
import {exportSongs} from '../../core/songs/songFileThunks';
import {songViewOptionsChanged} from '../../core/songs/songViewsSlice';
import {filterSongsByKey, SONG_SORT_ORDERS} from '../../domain/songSearch';
import type {SongSortOrder} from '../../domain/songSearch';
import {useAction, useAppDispatch, useAppSelector} from '../../hooks';
import type {Song} from '../../services/api';

const SORT_ICONS: Record<SongSortOrder, IconName> = {
  title: 'sort-alphabetical-variant',
  artist: 'account-music-outline',
  key: 'music-accidental-sharp',
  tempo: 'metronome',
  updatedAt: 'history',
};

/** Memoized, so that a keystroke renders only the rows that it changes. */
const SongLink = memo(function SongLinkRow({song}: {song: Song}) {
  const navigation = useNavigation();
  return <SongRow song={song} onPress={() => navigation.navigate('Song', {songId: song.id})} />;
});

export function SongsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const songs = useAppSelector(selectSortedSongs);
  const songKeys = useAppSelector(selectSongKeys);
  const sortOrder = useAppSelector(state => state.songViews.sortOrder);
  const bandName = useAppSelector(selectActiveBand)?.name;
  const [query, setQuery] = useState('');
  const [chosenKey, setChosenKey] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'options' | 'sort'>();

  // The last song in the chosen key may have been deleted or edited.
  const activeKey = songKeys.find(key => key === chosenKey);
  const {matchingSongs, isSearching} = useSongSearch(songs, query);
  const sections = useMemo(
    () => [{items: activeKey ? filterSongsByKey(matchingSongs, activeKey) : matchingSongs}],
    [matchingSongs, activeKey],
  );
  const hasSongs = songs.length > 0;

  const openEditor = () => navigation.navigate('SongEditor');
  const openImport = () => navigation.navigate('SongImport');
  const closeSheet = () => setOpenSheet(undefined);

  function clearFilters() {
    setQuery('');
    setChosenKey(undefined);
  }

  const hero = hasSongs ? (
    <Hero>
      <HeroTitle title={t('songs.title')} detail={String(songs.length)}>
        <IconButton
          variant="translucent"
          icon="dots-horizontal"
          label={t('common.moreOptions')}
          onPress={() => setOpenSheet('options')}
        />
        <IconButton variant="inverse" icon="plus" label={t('songs.add')} onPress={openEditor} />
      </HeroTitle>
      <SongSearchField value={query} onChangeText={setQuery} />
    </Hero>
  ) : (
    <Hero>
      <HeroTitle title={t('songs.title')} />
    </Hero>
  );

  const keyFilter = songKeys.length > 0 && (
    <ChipRow>
      <FilterChip
        label={t('songs.allKeys')}
        isSelected={!activeKey}
        onPress={() => setChosenKey(undefined)}
      />
      {songKeys.map(key => (
        <FilterChip
          key={key}
          label={key}
          isSelected={key === activeKey}
          onPress={() => setChosenKey(key === activeKey ? undefined : key)}
        />
      ))}
    </ChipRow>
  );

  const emptyState = hasSongs ? (
    <EmptyState
      icon="magnify"
      title={t('songs.noMatchTitle')}
      text={t('songs.noMatchText')}
      action={{variant: 'tonal', label: t('common.clearFilters'), onPress: clearFilters}}
    />
  ) : (
    <EmptyState
      icon="music"
      title={t('songs.emptyTitle')}
      text={t('songs.emptyText')}
      action={{icon: 'plus', label: t('songs.addFirst'), onPress: openEditor}}>
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={t('songs.importAction')}
        onPress={openImport}
      />
    </EmptyState>
  );

  return (
    <>
      <ListScreen
        isRefreshable
        header={<TabHeader />}
        hero={hero}
        listHeader={keyFilter}
        sections={sections}
        emptyState={isSearching ? <Skeleton /> : emptyState}
        renderItem={song => <SongLink song={song} />}
      />
      <ActionSheet
        title={t('songs.title')}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        actions={[
          {
            icon: 'sort',
            label: t('songs.sort'),
            hint: t(`songs.sortOrders.${sortOrder}`),
            onPress: () => setOpenSheet('sort'),
          },
          {
            icon: 'tray-arrow-down',
            label: t('songs.importAction'),
            hint: t('songs.importHint'),
            onPress: openImport,
          },
          {
            icon: 'tray-arrow-up',
            label: t('songs.exportAll'),
            hint: t('songs.exportHint'),
            onPress: () =>
              runAction(() => dispatch(exportSongs(songs, t('songs.exportName', {bandName})))),
          },
        ]}
      />
      <ActionSheet
        title={t('songs.sort')}
        isOpen={openSheet === 'sort'}
        onClose={closeSheet}
        actions={SONG_SORT_ORDERS.map(order => ({
          icon: SORT_ICONS[order],
          label: t(`songs.sortOrders.${order}`),
          isSelected: order === sortOrder,
          onPress: () => dispatch(songViewOptionsChanged({sortOrder: order})),
        }))}
      />
    </>
  );
}
