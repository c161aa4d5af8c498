import {uniq} from 'lodash';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {selectEvents, selectUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {selectUserId} from '../../../core/session/sessionSlice';
import {findClashes} from '../../../domain/availability';
import {listSeriesPeriods, toPeriod} from '../../../domain/calendar/eventForm';
import type {EventFormValues} from '../../../domain/calendar/eventForm';
import {useAppSelector, useMemberNames} from '../../../hooks';

const MAX_NAMED_CLASHES = 4;

interface ClashWarningProps {
  eventId: string | undefined;
  values: EventFormValues;
  onFindDate(): void;
}

/** Warns of blocked dates on any date of the series, and of another event at the same time. */
export function ClashWarning({eventId, values, onFindDate}: ClashWarningProps) {
  const {t} = useTranslation();
  const {getShortName} = useMemberNames();
  const {formatDateRange, formatPeriod} = useEventFormats();
  const ownUserId = useAppSelector(selectUserId);
  const unavailabilities = useAppSelector(selectUnavailabilities);
  const events = useAppSelector(selectEvents);

  const lines: string[] = uniq(
    listSeriesPeriods(values).flatMap(period => findClashes(period, unavailabilities)),
  ).map(clash =>
    t(clash.userId === ownUserId ? 'calendar.editor.ownClash' : 'calendar.editor.clash', {
      name: getShortName(clash.userId),
      dates: formatDateRange(clash),
    }),
  );
  if (lines.length > MAX_NAMED_CLASHES) {
    lines.splice(
      MAX_NAMED_CLASHES,
      Infinity,
      t('calendar.editor.moreClashes', {count: lines.length - MAX_NAMED_CLASHES}),
    );
  }
  const {start, end} = toPeriod(values);
  const overlapping = events.find(
    other =>
      other.id !== eventId &&
      other.status !== 'cancelled' &&
      Date.parse(other.start) < Date.parse(end) &&
      Date.parse(start) < Date.parse(other.end),
  );

  return (
    <>
      {lines.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={lines.join('\n')}
          text={t('calendar.editor.clashText')}
          action={{label: t('calendar.editor.findFreeDate'), onPress: onFindDate}}
        />
      )}
      {overlapping && (
        <Banner
          tone="warning"
          icon="calendar-multiple"
          title={t('calendar.editor.overlap', {title: overlapping.title})}
          text={formatPeriod(overlapping)}
        />
      )}
    </>
  );
}
