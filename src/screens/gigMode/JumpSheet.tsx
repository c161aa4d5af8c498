import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Icon, ListRow, ListSheet} from '../../components';
import {SongPickerSheet} from '../../components/music';
import {formatKeyAndTempo, getNumberedRowTitle} from '../../components/setlists';
import {moveGig} from '../../core/gigMode/gigThunks';
import type {SetlistRow} from '../../domain/setlists';
import {useAppDispatch} from '../../hooks';

/** A long list opens with this many rows above the current one. */
const PRECEDING_ROW_COUNT = 1;

interface JumpSheetProps {
  rows: SetlistRow[];
  currentIndex: number;
  isOpen: boolean;
  onClose(): void;
}

/** Lists the setlist, and leads on to the whole repertoire for a request. */
export function JumpSheet({rows, currentIndex, isOpen, onClose}: JumpSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [pickerState, setPickerState] = useState<'closed' | 'pending' | 'open'>('closed');
  const currentItemId = rows[currentIndex].item.id;

  function renderRow(row: SetlistRow) {
    const isCurrent = row.item.id === currentItemId;
    return (
      <View style={styles.row}>
        <ListRow
          title={getNumberedRowTitle(row)}
          titleColor={isCurrent ? 'primary' : 'text'}
          subtitle={formatKeyAndTempo(row)}
          leading={row.type === 'break' && <Icon name="coffee-outline" color="textMuted" />}
          trailing={isCurrent && <Icon name="play" color="primary" />}
          aria-selected={isCurrent}
          onPress={() => {
            dispatch(moveGig({itemId: row.item.id}));
            onClose();
          }}
        />
      </View>
    );
  }

  return (
    <>
      <ListSheet
        title={t('gig.jump')}
        isOpen={isOpen}
        onClose={onClose}
        onClosed={() => pickerState === 'pending' && setPickerState('open')}
        header={
          <Button
            variant="tonal"
            icon="magnify"
            label={t('gig.playRequest')}
            onPress={() => {
              setPickerState('pending');
              onClose();
            }}
          />
        }
        items={rows}
        getKey={row => row.item.id}
        renderItem={renderRow}
        initialIndex={Math.max(currentIndex - PRECEDING_ROW_COUNT, 0)}
      />
      <SongPickerSheet
        title={t('gig.playRequest')}
        isOpen={pickerState === 'open'}
        onClose={() => setPickerState('closed')}
        onSelect={([song]) => dispatch(moveGig({itemId: currentItemId, requestedSongId: song.id}))}
      />
    </>
  );
}

const styles = StyleSheet.create({row: {paddingHorizontal: 8}});
