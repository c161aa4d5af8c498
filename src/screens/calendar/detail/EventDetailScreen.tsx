import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionBar,
  Button,
  Hero,
  HeroTitle,
  MissingRecordScreen,
  RowCard,
  Screen,
  ScreenHeader,
} from '../../../components';
import type {IconButtonProps} from '../../../components';
import {EventFacts} from '../../../components/calendar/EventFacts';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {useLinkedSetlist} from '../../../components/calendar/useLinkedSetlist';
import {GigFinanceCard} from '../../../components/kitty/GigFinanceCard';
import {selectCanManage} from '../../../core/bands/bandSelectors';
import {hasEnded, hasStarted, toWallClock} from '../../../domain/calendar/eventTime';
import {useAppSelector, useDateFormats, useNow, useRecord} from '../../../hooks';
import type {ScreenProps} from '../../../navigation/routes';
import type {Event} from '../../../services/api';
import {EventInfo} from './EventInfo';
import {EventMenu} from './EventMenu';
import {EventSchedule} from './EventSchedule';
import {OwnReply} from './OwnReply';
import {RepliesSection} from './RepliesSection';
import {SetlistRow} from './SetlistRow';
import {StatusBanner} from './StatusBanner';

export function EventDetailScreen({route}: ScreenProps<'EventDetail'>) {
  const {t} = useTranslation();
  const event = useRecord('events', route.params.eventId);
  if (event) {
    return <EventDetail key={event.id} event={event} />;
  }
  return (
    <MissingRecordScreen
      headerTitle={t('calendar.detail.title')}
      icon="calendar-remove-outline"
      title={t('calendar.detail.missingTitle')}
      text={t('calendar.detail.missingText')}
    />
  );
}

function EventDetail({event}: {event: Event}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const {formatPeriod} = useEventFormats();
  const setlist = useLinkedSetlist(event);
  const canManage = useAppSelector(state => selectCanManage(state, event));
  const isCancelled = event.status === 'cancelled';
  const isOver = isCancelled || hasEnded(event, nowMs);
  const hasSchedule = event.schedule.length > 0;
  const hasSetlistRow = setlist !== undefined || !isOver;
  const openEditor = () => navigation.navigate('EventEditor', {eventId: event.id});

  return (
    <Screen
      header={
        <DetailHeader event={event} nowMs={nowMs} onEdit={canManage ? openEditor : undefined} />
      }
      offlineText={t('calendar.detail.offlineText')}
      hero={
        <Hero>
          <View style={styles.titles}>
            <HeroTitle title={event.title} />
            <EventFacts timeText={formatPeriod(event)} venue={event.venue} />
          </View>
        </Hero>
      }
      footer={
        setlist && (
          <ActionBar>
            <Button
              icon="play"
              label={t('calendar.detail.startGigMode')}
              onPress={() =>
                navigation.navigate('GigMode', {setlistId: setlist.id, eventId: event.id})
              }
            />
          </ActionBar>
        )
      }>
      <StatusBanner event={event} />
      {(hasSchedule || hasSetlistRow) && (
        <RowCard>
          {hasSchedule && <EventSchedule event={event} nowMs={nowMs} />}
          {hasSetlistRow && (
            <SetlistRow setlist={setlist} onLink={canManage ? openEditor : undefined} />
          )}
        </RowCard>
      )}
      {!isOver && <OwnReply event={event} />}
      <RepliesSection event={event} hasChecklist={!isCancelled && hasStarted(event, nowMs)} />
      <EventInfo event={event} />
      {event.type === 'gig' && <GigFinanceCard eventId={event.id} />}
    </Screen>
  );
}

function DetailHeader({event, nowMs, onEdit}: {event: Event; nowMs: number; onEdit?(): void}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormats();
  const {formatClockTime} = useEventFormats();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const start = toWallClock(event.start, event.timeZone);
  const isInProgress =
    event.status !== 'cancelled' && hasStarted(event, nowMs) && !hasEnded(event, nowMs);
  const subtitle = isInProgress
    ? t('calendar.detail.started', {time: formatClockTime(start.time)})
    : formatDay(start.date);
  const editActions: IconButtonProps[] = onEdit
    ? [{icon: 'pencil-outline', label: t('calendar.detail.edit'), onPress: onEdit}]
    : [];
  return (
    <>
      <ScreenHeader
        title={t(`calendar.types.${event.type}`)}
        subtitle={subtitle}
        actions={[
          ...editActions,
          {
            icon: 'dots-vertical',
            label: t('common.moreOptions'),
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      <EventMenu event={event} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({titles: {gap: 4}});
