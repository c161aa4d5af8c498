import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, Icon, ListRow} from '../../components';
import {SongPickerSheet} from '../../components/music';
import {formatKeyAndTempo, getNumberedRowTitle} from '../../components/setlists';
import {moveGig} from '../../core/gigMode/gigThunks';
import type {SetlistRow} from '../../domain/setlists';
import {useAppDispatch} from '../../hooks';

interface JumpSheetProps {
  rows: SetlistRow[];
  currentItemId: string;
  isOpen: boolean;
  onClose(): void;
}

/** Lists the setlist, and leads on to the whole repertoire for a request. */
export function JumpSheet({rows, currentItemId, isOpen, onClose}: JumpSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [pickerState, setPickerState] = useState<'closed' | 'pending' | 'open'>('closed');
  return (
    <>
      <BottomSheet
        title={t('gig.jump')}
        isOpen={isOpen}
        onClose={onClose}
        onClosed={() => pickerState === 'pending' && setPickerState('open')}>
        <Button
          variant="tonal"
          icon="magnify"
          label={t('gig.playRequest')}
          onPress={() => {
            setPickerState('pending');
            onClose();
          }}
        />
        <View style={styles.rows}>
          {rows.map(row => {
            const isCurrent = row.item.id === currentItemId;
            return (
              <ListRow
                key={row.item.id}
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
            );
          })}
        </View>
      </BottomSheet>
      <SongPickerSheet
        title={t('gig.playRequest')}
        isOpen={pickerState === 'open'}
        onClose={() => setPickerState('closed')}
        onSelect={([song]) => dispatch(moveGig({itemId: currentItemId, requestedSongId: song.id}))}
      />
    </>
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: 8}});
