import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AvatarStack,
  Button,
  flexStyles,
  Hero,
  HeroTitle,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../components';
import {answerStyles, useOwnAnswer} from '../../components/calendar/answers';
import {EventFacts} from '../../components/calendar/EventFacts';
import {ReplySheet} from '../../components/calendar/ReplySheet';
import {useEventFormats} from '../../components/calendar/useEventFormats';
import {useLinkedSetlist} from '../../components/calendar/useLinkedSetlist';
import {selectNextEvent, selectReplies} from '../../core/calendar/calendarSelectors';
import {selectIsActiveBandSynced} from '../../core/resources/resourceSelectors';
import {hasStarted, toWallClock} from '../../domain/calendar/eventTime';
import {countDaysBetween} from '../../domain/calendar/plainDate';
import {useAppSelector, useNow} from '../../hooks';
import type {Event} from '../../services/api';
import {createStyles, radii, sizes} from '../../theme';

export function NextEventHero() {
  const nowMs = useNow();
  const event = useAppSelector(state => selectNextEvent(state, nowMs));
  const isSynced = useAppSelector(selectIsActiveBandSynced);
  const placeholder = isSynced ? <NoEvent /> : <LoadingEvent />;
  return (
    <Hero>{event ? <NextEvent key={event.id} event={event} nowMs={nowMs} /> : placeholder}</Hero>
  );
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
        <EventFacts timeText={formatStart(event)} venue={event.venue} />
      </Touchable>
      <Replies event={event} />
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

function Replies({event}: {event: Event}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [answer, setAnswer] = useOwnAnswer(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goingUserIds = useAppSelector(state => selectReplies(state, event))
    .filter(reply => reply.answer === 'going')
    .map(reply => reply.member.userId);
  const count = goingUserIds.length;

  return (
    <Row isWrapping style={styles.replies}>
      <Row gap={6}>
        {count > 0 && (
          <AvatarStack userIds={goingUserIds} size={28} maxCount={4} ringColor="gradientStart" />
        )}
        <Text variant="label" color="onGradient">
          {count > 0 ? t('calendar.hero.goingCount', {count}) : t('calendar.hero.nobodyGoing')}
        </Text>
      </Row>
      {answer ? (
        <Button
          variant="inverse"
          size="small"
          icon={answerStyles[answer].icon}
          label={t(`calendar.hero.answers.${answer}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Row gap={6}>
          <Button
            variant="inverse"
            size="small"
            label={t('calendar.hero.accept')}
            onPress={() => setAnswer('going')}
          />
          <IconButton
            variant="translucent"
            icon="chevron-down"
            label={t('calendar.replyTo', {title: event.title})}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      <ReplySheet
        event={event}
        answer={answer}
        isOpen={isSheetOpen}
        onAnswer={setAnswer}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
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
      <View style={styles.setlist} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  summary: {gap: 4},
  replies: {justifyContent: 'space-between', paddingLeft: 2, marginTop: 2},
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
  placeholders: {gap: 12},
  placeholder: {borderRadius: radii.pill, backgroundColor: colors.gradientControl},
  overlinePlaceholder: {width: '35%', height: 12},
  titlePlaceholder: {width: '75%', height: 26},
}));
