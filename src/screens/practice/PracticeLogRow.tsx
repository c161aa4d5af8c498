import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  DateTile,
  FailedItemFrame,
  ListRow,
  OutboxStatus,
  Text,
  useIsTextLarge,
} from '../../components';
import type {PracticeRow} from '../../core/practice/practiceSelectors';
import {useRecord} from '../../hooks';

export function PracticeLogRow({row, isToday}: {row: PracticeRow; isToday: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const song = useRecord('songs', row.songId);
  const isTextLarge = useIsTextLarge();
  const {outboxItem} = row;
  const date = moment(row.date);
  return (
    <FailedItemFrame item={outboxItem}>
      <ListRow
        title={song?.title ?? t(row.songId ? 'practice.removedSong' : 'practice.generalPractice')}
        subtitle={row.note}
        leading={
          <DateTile
            label={date.format('ddd')}
            day={date.format('D')}
            tone={isToday ? 'primary' : 'neutral'}
          />
        }
        onPress={() => navigation.navigate('PracticeLogEditor', {logId: row.id})}
        trailing={
          <View style={!isTextLarge && styles.minutes}>
            <Text variant="subtitle">
              {row.minutes}{' '}
              <Text variant="caption" color="textMuted">
                {t('practice.minuteUnit')}
              </Text>
            </Text>
            {outboxItem?.sendState === 'pending' && <OutboxStatus item={outboxItem} />}
          </View>
        }
      />
    </FailedItemFrame>
  );
}

const styles = StyleSheet.create({minutes: {alignItems: 'flex-end'}});
