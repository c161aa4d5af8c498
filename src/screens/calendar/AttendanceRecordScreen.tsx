import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Hero, ListScreen, ScreenHeader, StatGroup, StatusTag} from '../../components';
import {selectEvents, selectRsvpsByEventId} from '../../core/calendar/calendarSelectors';
import {selectUserId} from '../../core/session/sessionSlice';
import {getBookedDates} from '../../domain/calendar/eventTime';
import {listAttendanceEntries} from '../../domain/calendar/replies';
import type {AttendanceEntry} from '../../domain/calendar/replies';
import {useAppSelector, useNow, useRecord} from '../../hooks';
import type {EventType} from '../../services/api';
import {EventRow} from './EventRow';
import {groupByMonth} from './groupByMonth';

const countAttended = (entries: AttendanceEntry[]) =>
  entries.filter(entry => entry.attended).length;

export function AttendanceRecordScreen() {
  const {t} = useTranslation();
  const nowMs = useNow();
  const member = useRecord('members', useAppSelector(selectUserId));
  const events = useAppSelector(selectEvents);
  const rsvpsByEventId = useAppSelector(selectRsvpsByEventId);
  const entries = useMemo(
    () =>
      (member ? listAttendanceEntries(member, events, rsvpsByEventId, nowMs) : [])
        .map(entry => ({...entry, id: entry.event.id}))
        .reverse(),
    [events, member, nowMs, rsvpsByEventId],
  );
  const sections = useMemo(
    () => groupByMonth(entries, entry => getBookedDates(entry.event).from),
    [entries],
  );

  function formatRatio(type: EventType) {
    const typeEntries = entries.filter(entry => entry.event.type === type);
    return t('calendar.record.ratio', {
      count: countAttended(typeEntries),
      total: typeEntries.length,
    });
  }
  const hero = entries.length > 0 && (
    <Hero>
      <StatGroup
        stats={[
          {
            label: t('calendar.record.overall'),
            value: `${Math.round((100 * countAttended(entries)) / entries.length)}%`,
          },
          {label: t('calendar.record.gigs'), value: formatRatio('gig')},
          {label: t('calendar.record.rehearsals'), value: formatRatio('rehearsal')},
        ]}
      />
    </Hero>
  );

  return (
    <ListScreen
      header={
        <ScreenHeader title={t('calendar.record.title')} subtitle={t('calendar.record.subtitle')} />
      }
      hero={hero || undefined}
      sections={sections}
      renderItem={({event, attended}) => (
        <EventRow
          event={event}
          trailing={
            <StatusTag
              tone={attended ? 'success' : 'neutral'}
              label={t(attended ? 'calendar.record.attended' : 'calendar.record.missed')}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title={t('calendar.record.emptyTitle')}
          text={t('calendar.record.emptyText')}
        />
      }
    />
  );
}
