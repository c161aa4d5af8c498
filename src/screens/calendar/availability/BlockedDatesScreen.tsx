import {useNavigation} from '@react-navigation/native';
import {partition} from 'lodash';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Avatar,
  Button,
  DateTile,
  EmptyState,
  ListRow,
  ListScreen,
  ScreenHeader,
} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {selectUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {selectUserId} from '../../../core/session/sessionSlice';
import {countDaysBetween} from '../../../domain/calendar/plainDate';
import {joinDetails} from '../../../domain/text';
import {useAppSelector, useMemberNames, useToday} from '../../../hooks';
import type {Unavailability} from '../../../services/api';

export function BlockedDatesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const ownUserId = useAppSelector(selectUserId);
  const unavailabilities = useAppSelector(selectUnavailabilities);
  const sections = useMemo(() => {
    const [own, others] = partition(unavailabilities, item => item.userId === ownUserId);
    return [
      {title: t('calendar.blockedDates.yours'), items: own.filter(item => item.to >= today)},
      {title: t('calendar.blockedDates.others'), items: others.filter(item => item.to >= today)},
      {
        title: t('calendar.blockedDates.past'),
        items: own.filter(item => item.to < today).reverse(),
      },
    ];
  }, [ownUserId, t, today, unavailabilities]);

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('calendar.blockedDates.title')}
          subtitle={t('calendar.blockedDates.subtitle')}
        />
      }
      footer={
        <ActionBar>
          <Button
            icon="plus"
            label={t('calendar.blockedDates.add')}
            onPress={() => navigation.navigate('BlockedDatesEditor')}
          />
        </ActionBar>
      }
      sections={sections}
      renderItem={item => <BlockedRangeRow range={item} isOwn={item.userId === ownUserId} />}
      emptyState={
        <EmptyState
          icon="calendar-check-outline"
          title={t('calendar.blockedDates.emptyTitle')}
          text={t('calendar.blockedDates.emptyText')}
        />
      }
    />
  );
}

function BlockedRangeRow({range, isOwn}: {range: Unavailability; isOwn: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateRange} = useEventFormats();
  const {getShortName} = useMemberNames();
  const lead = isOwn
    ? t('calendar.blockedDates.dayCount', {count: countDaysBetween(range.from, range.to) + 1})
    : getShortName(range.userId);
  const firstDay = moment(range.from);
  return (
    <ListRow
      title={formatDateRange(range)}
      subtitle={joinDetails(lead, range.reason)}
      leading={
        isOwn ? (
          <DateTile tone="danger" label={firstDay.format('MMM')} day={firstDay.format('D')} />
        ) : (
          <Avatar userId={range.userId} size={44} />
        )
      }
      hasChevron={isOwn}
      onPress={
        isOwn
          ? () => navigation.navigate('BlockedDatesEditor', {unavailabilityId: range.id})
          : undefined
      }
    />
  );
}
