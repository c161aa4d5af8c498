import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, RowCard, SectionHeader} from '../../components';
import {selectNextEvent} from '../../core/calendar/calendarSelectors';
import {selectCountedLogs} from '../../core/practice/practiceSelectors';
import {selectTable} from '../../core/resources/resourceSelectors';
import {rankSongsToPractice} from '../../domain/practice';
import {useAppSelector, useDateFormats, useNow, useRecord} from '../../hooks';

const SUGGESTION_COUNT = 3;

/** "Practise next": the songs of the next event's setlist that have gone longest without a log. */
export function SongSuggestions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useDateFormats();
  const nowMs = useNow();
  const event = useAppSelector(state => selectNextEvent(state, nowMs));
  const setlist = useRecord('setlists', event?.setlistId);
  const songsById = useAppSelector(state => selectTable(state, 'songs'));
  const logs = useAppSelector(selectCountedLogs);
  const songIds = (setlist?.items ?? []).flatMap(({songId}) =>
    songId && songId in songsById ? songId : [],
  );
  if (!event || songIds.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('practice.next')}
        detail={t('practice.nextFor', {title: event.title})}
      />
      <RowCard>
        {rankSongsToPractice(songIds, logs)
          .slice(0, SUGGESTION_COUNT)
          .map(({songId, lastPracticeDate}) => (
            <ListRow
              key={songId}
              title={songsById[songId].title}
              subtitle={
                lastPracticeDate
                  ? t('practice.lastPractised', {day: formatDay(lastPracticeDate)})
                  : t('practice.never')
              }
              onPress={() => navigation.navigate('Song', {songId})}
              accessory={
                <IconButton
                  variant="tonal"
                  icon="plus"
                  label={t('practice.logSong', {title: songsById[songId].title})}
                  onPress={() => navigation.navigate('PracticeLogEditor', {songId})}
                />
              }
            />
          ))}
      </RowCard>
    </>
  );
}
