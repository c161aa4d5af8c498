import {useNavigation} from '@react-navigation/native';
import {groupBy} from 'lodash';
import moment from 'moment';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTile, ListRow, StatusTag} from '../../components';
import type {ListSection} from '../../components';
import {answerStyles} from '../../components/calendar/answers';
import {useEventFormats} from '../../components/calendar/useEventFormats';
import {getBookedDates} from '../../domain/calendar/eventTime';
import type {Event, RsvpAnswer} from '../../services/api';

interface EventRowProps {
  event: Event;
  trailing?: ReactNode;
  accessory?: ReactNode;
}

export function EventRow({event, trailing, accessory}: EventRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimes} = useEventFormats();
  const date = moment(getBookedDates(event).from);
  const kind =
    event.status === 'tentative'
      ? t(`calendar.tentativeTypes.${event.type}`)
      : t(`calendar.types.${event.type}`);
  const isConfirmedGig = event.type === 'gig' && event.status === 'confirmed';
  return (
    <ListRow
      title={event.title}
      titleColor={event.status === 'cancelled' ? 'textMuted' : 'text'}
      subtitle={`${kind} · ${formatTimes(event)}`}
      leading={
        <DateTile
          label={date.format('ddd')}
          day={date.format('D')}
          tone={isConfirmedGig ? 'solid' : 'neutral'}
        />
      }
      trailing={trailing}
      accessory={accessory}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
    />
  );
}

export function AnswerTag({answer}: {answer: RsvpAnswer | undefined}) {
  const {t} = useTranslation();
  return (
    <StatusTag
      label={t(`calendar.answers.${answer ?? 'none'}`)}
      tone={answer ? answerStyles[answer].tone : 'neutral'}
    />
  );
}

/** Makes one section per month, in the order of items. */
export function groupByMonth<Item>(
  items: Item[],
  getDate: (item: Item) => string,
): ListSection<Item>[] {
  return Object.entries(groupBy(items, item => getDate(item).slice(0, 7))).map(
    ([month, monthItems]) => ({
      title: moment(month).format('MMMM YYYY'),
      items: monthItems,
    }),
  );
}
