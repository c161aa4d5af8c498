import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {DateTile, IconTile, ListRow, RowCard, SectionHeader} from '../../components';
import {useEventFormats} from '../../components/calendar/useEventFormats';
import {selectMemberUnavailabilities} from '../../core/calendar/calendarSelectors';
import {useAppSelector, useToday} from '../../hooks';

const MAX_SHOWN_COUNT = 5;

/** The next blocked dates of userId. */
export function BlockedDatesSection({userId, isOwn}: {userId: string; isOwn: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateRange} = useEventFormats();
  const today = useToday();
  const ranges = useAppSelector(state => selectMemberUnavailabilities(state, userId)).filter(
    range => range.to >= today,
  );
  return (
    <>
      <SectionHeader title={t('profile.blockedDates')} />
      <RowCard>
        {ranges.length === 0 && (
          <ListRow
            title={t('profile.noBlockedDates')}
            titleColor="textMuted"
            leading={<IconTile icon="calendar-check-outline" tone="neutral" size={44} />}
          />
        )}
        {ranges.slice(0, MAX_SHOWN_COUNT).map(range => (
          <ListRow
            key={range.id}
            title={formatDateRange(range)}
            subtitle={range.reason}
            leading={
              <DateTile
                label={moment(range.from).format('MMM')}
                day={moment(range.from).format('D')}
              />
            }
          />
        ))}
        {(isOwn || ranges.length > MAX_SHOWN_COUNT) && (
          <ListRow
            title={t(isOwn ? 'profile.editBlockedDates' : 'profile.allBlockedDates')}
            titleColor="primary"
            hasChevron
            onPress={() => navigation.navigate('BlockedDates')}
          />
        )}
      </RowCard>
    </>
  );
}
