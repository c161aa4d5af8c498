import {union} from 'lodash';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Calendar} from 'react-native-calendars';
import type {CalendarProps} from 'react-native-calendars';
import {Card, IconButton, Row, Text, Touchable} from '../../../components';
import {selectEvents, selectMemberUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {selectUserId} from '../../../core/session/sessionSlice';
import {getBookedDates} from '../../../domain/calendar/eventTime';
import {listDates} from '../../../domain/calendar/plainDate';
import {useAppSelector} from '../../../hooks';
import type {Event} from '../../../services/api';
import {fonts, sizes, useTheme} from '../../../theme';
import {EventDot, MAX_GRID_SCALE, MonthDay, MonthMarksContext} from './MonthDay';
import type {MonthMarks} from './MonthDay';

const MONDAY = 1;

const CARD_PADDING = 6;
const MIN_SCREEN_WIDTH = 7 * sizes.touchTarget + 2 * (CARD_PADDING + sizes.screenMargin);

interface MonthCardProps {
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
  onShowAgenda(): void;
}

function getEventTypesByDate(events: Event[]) {
  const typesByDate: MonthMarks['eventTypesByDate'] = {};
  for (const event of events.filter(({status}) => status !== 'cancelled')) {
    for (const date of listDates(getBookedDates(event))) {
      typesByDate[date] = union(typesByDate[date], [event.type]);
    }
  }
  return typesByDate;
}

const renderNoTitle = () => null;

export function MonthCard({today, selectedDate, onSelect, onShowAgenda}: MonthCardProps) {
  // On a narrow phone the card takes the screen margins, so that each day stays a full touch target.
  const marginHorizontal = Math.min(0, (useWindowDimensions().width - MIN_SCREEN_WIDTH) / 2);
  const {t} = useTranslation();
  const {id: themeId, isDark, colors} = useTheme();
  const events = useAppSelector(selectEvents);
  const blockedRanges = useAppSelector(state =>
    selectMemberUnavailabilities(state, selectUserId(state)),
  );
  const eventTypesByDate = useMemo(() => getEventTypesByDate(events), [events]);
  const isBlocked = (date: string) =>
    blockedRanges.some(({from, to}) => from <= date && date <= to);
  const monthName = moment(selectedDate).format('MMMM YYYY');
  const calendarTheme: CalendarProps['theme'] = {
    calendarBackground: colors.surface,
    textSectionTitleColor: colors.textMuted,
    textDayHeaderFontFamily: fonts.medium,
    textDayHeaderFontSize: 11,
    weekVerticalMargin: 0,
  };

  function showMonth(date: moment.MomentInput) {
    if (!moment(date).isSame(selectedDate, 'month')) {
      onSelect(moment(date).isSame(today, 'month') ? today : moment(date).format('YYYY-MM-01'));
    }
  }

  return (
    <Card style={[styles.card, {marginHorizontal}]}>
      <Row gap={0}>
        <Touchable
          aria-label={t('calendar.overview.goToToday', {month: monthName})}
          onPress={() => onSelect(today)}
          style={styles.title}>
          <Text variant="title" maxFontSizeMultiplier={MAX_GRID_SCALE}>
            {monthName}
          </Text>
        </Touchable>
        <IconButton
          icon="view-agenda-outline"
          color="textMuted"
          label={t('calendar.overview.showAgenda')}
          onPress={onShowAgenda}
        />
        <IconButton
          icon="chevron-left"
          label={t('calendar.overview.previousMonth')}
          onPress={() => showMonth(moment(selectedDate).subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.overview.nextMonth')}
          onPress={() => showMonth(moment(selectedDate).add(1, 'month'))}
        />
      </Row>
      <MonthMarksContext value={{today, selectedDate, eventTypesByDate, isBlocked, onSelect}}>
        <Calendar
          // The library reads its theme only when it mounts.
          key={`${themeId}/${isDark}`}
          theme={calendarTheme}
          initialDate={`${selectedDate.slice(0, 7)}-01`}
          firstDay={MONDAY}
          hideArrows
          hideExtraDays
          enableSwipeMonths
          renderHeader={renderNoTitle}
          dayComponent={MonthDay}
          onMonthChange={month => showMonth(month.dateString)}
          headerStyle={styles.weekdays}
          style={styles.grid}
        />
      </MonthMarksContext>
      <Row isWrapping gap={12} style={styles.legend}>
        {(['gig', 'rehearsal'] as const).map(type => (
          <Row key={type} gap={5}>
            <EventDot type={type} />
            <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_GRID_SCALE}>
              {t(`calendar.types.${type}`)}
            </Text>
          </Row>
        ))}
        {blockedRanges.length > 0 && (
          <Text
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={MAX_GRID_SCALE}
            style={styles.blocked}>
            {t('calendar.overview.blocked')}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 6, paddingBottom: 12, paddingHorizontal: CARD_PADDING},
  title: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: 14},
  weekdays: {marginTop: -8, marginBottom: -4},
  grid: {paddingLeft: 0, paddingRight: 0},
  legend: {justifyContent: 'flex-end', paddingTop: 2, paddingHorizontal: 16},
  blocked: {textDecorationLine: 'line-through'},
});
