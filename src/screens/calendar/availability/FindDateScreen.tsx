import moment from 'moment';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  ChipRow,
  FilterChip,
  Hero,
  HeroTitle,
  Screen,
  ScreenHeader,
} from '../../../components';
import {selectActiveMembers} from '../../../core/bands/bandSelectors';
import {selectEvents, selectUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {listDayAvailability} from '../../../domain/availability';
import type {DayFilter} from '../../../domain/availability';
import {addDays} from '../../../domain/calendar/plainDate';
import {useAppSelector, useDateFormats, useToday} from '../../../hooks';
import type {ScreenProps} from '../../../navigation/routes';
import {AvailabilityGrid} from './AvailabilityGrid';

const SEARCH_DAYS = 365;
const PAGE_ROW_COUNT = 12;
const filters: DayFilter[] = ['weekends', 'weeknights', 'any'];

export function FindDateScreen({navigation, route}: ScreenProps<'FindDate'>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormats();
  const today = useToday();
  const members = useAppSelector(selectActiveMembers);
  const events = useAppSelector(selectEvents);
  const unavailabilities = useAppSelector(selectUnavailabilities);
  const [filter, setFilter] = useState<DayFilter>('weekends');
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [chosenDate, setChosenDate] = useState<string>();
  const userIds = useMemo(() => members.map(member => member.userId), [members]);
  const days = useMemo(
    () =>
      listDayAvailability({
        dates: {from: today, to: addDays(today, SEARCH_DAYS)},
        filter,
        userIds,
        unavailabilities,
        events,
      }),
    [events, filter, today, unavailabilities, userIds],
  );
  const firstFreeDate = days.find(day => day.isFree)?.date;
  const selectedDate = chosenDate ?? firstFreeDate;
  const {isPicker} = route.params ?? {};

  function changeFilter(newFilter: DayFilter) {
    setFilter(newFilter);
    setChosenDate(undefined);
    setRowCount(PAGE_ROW_COUNT);
  }

  function openEditor(date: string) {
    if (isPicker) {
      navigation.popTo('EventEditor', {pickedDate: date}, {merge: true});
    } else {
      navigation.navigate('EventEditor', {date});
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('calendar.findDate.title')}
          subtitle={t('calendar.findDate.subtitle')}
        />
      }
      hero={
        <Hero>
          <HeroTitle
            overline={t('calendar.findDate.firstFree')}
            title={
              firstFreeDate
                ? moment(firstFreeDate).format('dddd D MMMM')
                : t('calendar.findDate.noneFree')
            }
          />
        </Hero>
      }
      footer={
        selectedDate && (
          <ActionBar>
            <Button
              icon="calendar-plus"
              label={t(isPicker ? 'calendar.findDate.moveEvent' : 'calendar.findDate.addEvent', {
                date: formatDate(selectedDate),
              })}
              onPress={() => openEditor(selectedDate)}
            />
          </ActionBar>
        )
      }>
      <ChipRow>
        {filters.map(option => (
          <FilterChip
            key={option}
            label={t(`calendar.findDate.filters.${option}`)}
            isSelected={option === filter}
            onPress={() => changeFilter(option)}
          />
        ))}
      </ChipRow>
      <Card style={styles.card}>
        <AvailabilityGrid
          days={days.slice(0, rowCount)}
          userIds={userIds}
          selectedDate={selectedDate}
          onSelect={setChosenDate}
        />
        {rowCount < days.length && (
          <Button
            variant="neutral"
            size="small"
            label={t('calendar.findDate.showLater')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </Card>
      <Button
        variant="text"
        size="small"
        label={t('calendar.findDate.editBlocked')}
        onPress={() => navigation.navigate('BlockedDates')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({card: {padding: 8}});
