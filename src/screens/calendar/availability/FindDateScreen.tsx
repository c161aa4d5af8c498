import {groupBy} from 'lodash';
import moment from 'moment';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  ChipRow,
  FilterChip,
  Hero,
  HeroTitle,
  ListScreen,
  ScreenHeader,
} from '../../../components';
import type {ListSection} from '../../../components';
import {selectActiveMembers} from '../../../core/bands/bandSelectors';
import {selectEvents, selectUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {listDayAvailability} from '../../../domain/availability';
import type {DayAvailability, DayFilter} from '../../../domain/availability';
import {addDays} from '../../../domain/calendar/plainDate';
import {useAppSelector, useDateFormats, useToday} from '../../../hooks';
import type {ScreenProps} from '../../../navigation/routes';
import {DayRow} from './DayRow';
import {MonthHeaderRow} from './MonthHeaderRow';
import {useGridLayout} from './useGridLayout';

const SEARCH_DAYS = 365;
const filters: DayFilter[] = ['weekends', 'weeknights', 'any'];

/** A day, or without one the header of the month id. */
interface DayListItem {
  id: string;
  day?: DayAvailability;
}

function buildMonthSections(days: DayAvailability[]): ListSection<DayListItem>[] {
  return Object.entries(groupBy(days, day => day.date.slice(0, 7))).map(([month, monthDays]) => ({
    items: [{id: month}, ...monthDays.map(day => ({id: day.date, day}))],
  }));
}

export function FindDateScreen({navigation, route}: ScreenProps<'FindDate'>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormats();
  const today = useToday();
  const members = useAppSelector(selectActiveMembers);
  const events = useAppSelector(selectEvents);
  const unavailabilities = useAppSelector(selectUnavailabilities);
  const [filter, setFilter] = useState<DayFilter>('weekends');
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
  const sections = useMemo(() => buildMonthSections(days), [days]);
  const grid = useGridLayout(userIds.length);
  const firstFreeDate = days.find(day => day.isFree)?.date;
  const selectedDate = chosenDate ?? firstFreeDate;
  const {isPicker} = route.params ?? {};

  function changeFilter(newFilter: DayFilter) {
    setFilter(newFilter);
    setChosenDate(undefined);
  }

  function openEditor(date: string) {
    if (isPicker) {
      navigation.popTo('EventEditor', {pickedDate: date}, {merge: true});
    } else {
      navigation.navigate('EventEditor', {date});
    }
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('calendar.findDate.title')}
          subtitle={t('calendar.findDate.subtitle')}
          actions={[
            {
              icon: 'calendar-edit-outline',
              label: t('calendar.findDate.editBlocked'),
              onPress: () => navigation.navigate('BlockedDates'),
            },
          ]}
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
                // No-break spaces keep the date on one line.
                date: formatDate(selectedDate).replace(/ /g, '\u00a0'),
              })}
              onPress={() => openEditor(selectedDate)}
            />
          </ActionBar>
        )
      }
      listHeader={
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
      }
      layout="joined"
      sections={sections}
      renderItem={({id, day}) =>
        day ? (
          <DayRow
            day={day}
            userIds={userIds}
            grid={grid}
            isSelected={day.date === selectedDate}
            onPress={() => setChosenDate(day.date)}
          />
        ) : (
          <MonthHeaderRow month={id} userIds={userIds} grid={grid} />
        )
      }
    />
  );
}
