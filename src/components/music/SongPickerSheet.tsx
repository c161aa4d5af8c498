import {FlashList} from '@shopify/flash-list';
import {xor} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, CheckMark, Divider, flexStyles, Row, StatusTag, Text} from '..';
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
  return (
    <BottomSheet isTall title={title} isOpen={isOpen} onClose={props.onClose}>
      <SongPicker {...props} />
    </BottomSheet>
  );
}

/** Mounts with the sheet, so each opening starts without a query or a selection. */
function SongPicker({
  onClose,
  onSelect,
  allowsMultiple = false,
  addedSongIds = [],
  clearAction,
}: SongPickerProps) {
  const {t} = useTranslation();
  const songs = useAppSelector(selectSongs);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const {matchingSongs, isSearching} = useSongSearch(songs, query);

  function submitSelection(songIds: string[]) {
    onSelect(songIds.flatMap(id => songs.find(song => song.id === id) ?? []));
    onClose();
  }

  function renderSong({item: song}: {item: Song}) {
    if (!allowsMultiple) {
      return <SongRow song={song} onPress={() => submitSelection([song.id])} />;
    }
    const isSelected = selectedIds.includes(song.id);
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setSelectedIds(ids => xor(ids, [song.id]))}
        trailing={
          <Row>
            {addedSongIds.includes(song.id) && (
              <StatusTag tone="neutral" label={t('songs.picker.added')} />
            )}
            <CheckMark isChecked={isSelected} />
          </Row>
        }
      />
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
                {t(songs.length > 0 ? 'songs.picker.noMatchText' : 'songs.picker.emptyText')}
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
