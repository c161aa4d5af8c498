import {FlashList} from '@shopify/flash-list';
import {xor} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BottomSheet,
  Button,
  CheckMark,
  Divider,
  EmptyState,
  flexStyles,
  Row,
  StatusTag,
  Text,
  useIsTextLarge,
} from '..';
import {selectSongs} from '../../core/songs/songSelectors';
import {useAppSelector} from '../../hooks';
import type {Song} from '../../services/api';
import {SongRow} from './SongRow';
import {SongSearchField} from './SongSearchField';
import {useSongSearch} from './useSongSearch';

interface SongPickerProps {
  onClose(): void;
  /** Gets the songs in the order in which they were tapped. The sheet then closes. */
  onSelect(songs: Song[]): void;
  allowsMultiple?: boolean;
  /** These songs are labelled as added, and can still be chosen again. */
  addedSongIds?: string[];
  /** A button below the list that chooses no song. */
  clearAction?: {label: string; onPress(): void};
}

export function SongPickerSheet({
  title,
  isOpen,
  ...props
}: SongPickerProps & {title: string; isOpen: boolean}) {
  // The selection outlives the sheet, so that closing it by accident loses nothing.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return (
    <BottomSheet isTall title={title} isOpen={isOpen} onClose={props.onClose}>
      <SongPicker {...props} selectedIds={selectedIds} onSelectedIdsChange={setSelectedIds} />
    </BottomSheet>
  );
}

interface SelectionProps {
  selectedIds: string[];
  onSelectedIdsChange(songIds: string[]): void;
}

/** Mounts with the sheet, so each opening starts without a query. */
function SongPicker({
  onClose,
  onSelect,
  allowsMultiple = false,
  addedSongIds = [],
  clearAction,
  selectedIds,
  onSelectedIdsChange,
}: SongPickerProps & SelectionProps) {
  const {t} = useTranslation();
  const songs = useAppSelector(selectSongs);
  const [query, setQuery] = useState('');
  const isTextLarge = useIsTextLarge();
  const {matchingSongs, isSearching} = useSongSearch(songs, query);

  function submitSelection(songIds: string[]) {
    onSelect(songIds.flatMap(id => songs.find(song => song.id === id) ?? []));
    onSelectedIdsChange([]);
    onClose();
  }

  function renderSong({item: song}: {item: Song}) {
    if (!allowsMultiple) {
      return <SongRow song={song} onPress={() => submitSelection([song.id])} />;
    }
    const isSelected = selectedIds.includes(song.id);
    const isAdded = addedSongIds.includes(song.id);
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelectedIdsChange(xor(selectedIds, [song.id]))}
        {...(isAdded && isTextLarge && {subtitle: t('songs.picker.added')})}
        trailing={
          <Row>
            {isAdded && !isTextLarge && (
              <StatusTag tone="neutral" label={t('songs.picker.added')} />
            )}
            <CheckMark isChecked={isSelected} />
          </Row>
        }
      />
    );
  }

  if (songs.length === 0) {
    return (
      <EmptyState icon="music" title={t('songs.emptyTitle')} text={t('songs.picker.emptyText')} />
    );
  }
  return (
    <>
      <SongSearchField value={query} onChangeText={setQuery} />
      <View style={flexStyles.fill}>
        <FlashList
          data={matchingSongs}
          renderItem={renderSong}
          keyExtractor={song => song.id}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            isSearching ? null : (
              <Text color="textMuted" align="center" style={styles.emptyText}>
                {t('songs.picker.noMatchText')}
              </Text>
            )
          }
        />
      </View>
      {clearAction && (
        <Button
          variant="neutral"
          label={clearAction.label}
          onPress={() => {
            clearAction.onPress();
            onClose();
          }}
        />
      )}
      {allowsMultiple && (
        <Button
          label={
            selectedIds.length > 0
              ? t('songs.picker.add', {count: selectedIds.length})
              : t('songs.picker.choose')
          }
          isDisabled={selectedIds.length === 0}
          onPress={() => submitSelection(selectedIds)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: 8}, emptyText: {paddingVertical: 32}});
