import {useFormikContext} from 'formik';
import {sortBy} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components';
import {selectEvents} from '../../core/calendar/calendarSelectors';
import {getBookedDates} from '../../domain/calendar/eventTime';
import {useAppSelector, useDateFormats, useRecord} from '../../hooks';
import {ChoiceField} from './ChoiceField';

const MAX_GIG_COUNT = 20;

/** Sets the form's eventId, which is empty for no gig, from the gigs nearest to the form's date. */
export function GigField() {
  const {t} = useTranslation();
  const {formatDateWithWeekday} = useDateFormats();
  const {date, eventId} = useFormikContext<{date: string; eventId: string}>().values;
  const events = useAppSelector(selectEvents);
  const selectedGig = useRecord('events', eventId);
  const choices = useMemo(() => {
    const gigs = sortBy(
      events.filter(event => event.type === 'gig'),
      gig => Math.abs(Date.parse(gig.start) - Date.parse(date)),
    );
    return gigs.slice(0, MAX_GIG_COUNT).map(gig => ({
      value: gig.id,
      title: gig.title,
      subtitle: formatDateWithWeekday(getBookedDates(gig).from),
      leading: <IconTile icon="microphone-variant" />,
    }));
  }, [events, date, formatDateWithWeekday]);
  if (choices.length === 0) {
    return null;
  }
  const noGig = {
    value: '',
    title: t('kitty.noGig'),
    leading: <IconTile icon="minus" tone="neutral" />,
  };
  return (
    <ChoiceField
      name="eventId"
      label={t('kitty.gig')}
      valueText={selectedGig?.title}
      placeholder={noGig.title}
      choices={[noGig, ...choices]}
    />
  );
}
