import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, flexStyles, Hero, HeroTitle, Icon, Row, Text, Touchable} from '../../components';
import {EventFacts} from '../../components/calendar/EventFacts';
import {useEventFormats} from '../../components/calendar/useEventFormats';
import {useLinkedSetlist} from '../../components/calendar/useLinkedSetlist';
import {selectActiveBand, selectSyncErrorCode} from '../../core/bands/bandSelectors';
import {selectNextEvent} from '../../core/calendar/calendarSelectors';
import {selectIsActiveBandSynced} from '../../core/resources/resourceSelectors';
import {hasStarted, toWallClock} from '../../domain/calendar/eventTime';
import {countDaysBetween} from '../../domain/calendar/plainDate';
import {useAppSelector, useNow} from '../../hooks';
import type {Event} from '../../services/api';
import {createStyles, radii, sizes} from '../../theme';
import {NextEventReplies} from './NextEventReplies';

export function NextEventHero() {
  const nowMs = useNow();
  const event = useAppSelector(state => selectNextEvent(state, nowMs));
  const isSynced = useAppSelector(selectIsActiveBandSynced);
  const placeholder = isSynced ? <NoEvent /> : <UnsyncedBand />;
  return (
    <Hero>{event ? <NextEvent key={event.id} event={event} nowMs={nowMs} /> : placeholder}</Hero>
  );
}

function UnsyncedBand() {
  const bandName = useAppSelector(state => selectActiveBand(state)?.name ?? '');
  const hasSyncFailed = useAppSelector(selectSyncErrorCode) !== undefined;
  return hasSyncFailed ? <HeroTitle title={bandName} /> : <LoadingEvent />;
}

function NextEvent({event, nowMs}: {event: Event; nowMs: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatStart} = useEventFormats();
  const setlist = useLinkedSetlist(event);
  const dayCount = countDaysBetween(
    toWallClock(nowMs, event.timeZone).date,
    toWallClock(event.start, event.timeZone).date,
  );
  const countdown =
    dayCount === 0 ? t('common.today') : t('calendar.hero.inDays', {count: dayCount});
  const labels: string[] = hasStarted(event, nowMs)
    ? [t(`calendar.types.${event.type}`), t('calendar.hero.onNow')]
    : [t(`calendar.hero.next.${event.type}`), countdown];
  if (event.status === 'tentative') {
    labels.push(t('calendar.statuses.tentative'));
  }

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={styles.summary}>
        <HeroTitle overline={labels.join(' · ')} title={event.title} />
        <EventFacts timeText={formatStart(event)} venue={event.venue} venueLineCount={2} />
      </Touchable>
      <NextEventReplies event={event} />
      {setlist && (
        <Touchable
          onPress={() => navigation.navigate('Setlist', {setlistId: setlist.id})}
          style={styles.setlist}>
          <Icon name="playlist-music-outline" size={20} color="onGradient" />
          <View style={styles.setlistTexts}>
            <Text variant="label" color="onGradient" numberOfLines={1} style={flexStyles.shrink}>
              {setlist.name}
            </Text>
            <Text variant="caption" color="onGradient" style={flexStyles.shrink}>
              {setlist.summary}
            </Text>
          </View>
          <Icon name="chevron-right" size={18} color="onGradient" />
        </Touchable>
      )}
    </>
  );
}

function NoEvent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeroTitle
        overline={t('calendar.hero.emptyOverline')}
        title={t('calendar.overview.emptyTitle')}
      />
      <Row isWrapping>
        <Button
          variant="inverse"
          size="small"
          icon="plus"
          label={t('calendar.addEvent')}
          onPress={() => navigation.navigate('EventEditor')}
        />
        <Button
          variant="translucent"
          size="small"
          icon="calendar-search"
          label={t('calendar.findDate.title')}
          onPress={() => navigation.navigate('FindDate')}
        />
      </Row>
    </>
  );
}

function LoadingEvent() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.placeholders}>
      <View style={[styles.placeholder, styles.overlinePlaceholder]} />
      <View style={[styles.placeholder, styles.titlePlaceholder]} />
      <View style={[styles.placeholder, styles.factsPlaceholder]} />
      <View style={[styles.placeholder, styles.setlistPlaceholder]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  summary: {gap: 4},
  setlist: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.gradientControl,
  },
  setlistTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 4,
  },
  placeholders: {gap: 12, opacity: 0.2},
  placeholder: {borderRadius: radii.pill, backgroundColor: colors.onGradient},
  overlinePlaceholder: {width: '35%', height: 12},
  titlePlaceholder: {width: '75%', height: 26},
  factsPlaceholder: {width: '58%', height: 12},
  setlistPlaceholder: {height: sizes.touchTarget},
}));
