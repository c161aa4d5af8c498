import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTile, ListRow} from '../../components';
import {useEventFormats} from '../../components/calendar/useEventFormats';
import {getBookedDates} from '../../domain/calendar/eventTime';
import type {Event} from '../../services/api';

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
