import {useNavigation} from '@react-navigation/native';
import {uniq} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  flexStyles,
  Hero,
  HeroTitle,
  IconButton,
  IconTile,
  ListRow,
  ListScreen,
  Row,
  RowCard,
  SegmentedControl,
  TabHeader,
} from '../../../components';
import {useNameList} from '../../../components/lists/nameList';
import {selectUnavailabilities} from '../../../core/calendar/calendarSelectors';
import {useAppSelector, useDateFormats, useNow, useToday} from '../../../hooks';
import {CalendarSyncBanner} from '../sync/DeviceSync';
import {AgendaRow} from './AgendaRow';
import {CalendarLinks} from './CalendarLinks';
import {MonthCard} from './MonthCard';
import {useEventSections} from './useEventSections';
import type {CalendarView} from './useEventSections';

const LABELLED_BUTTON_MIN_WIDTH = 360;

export function CalendarScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDate = chosenDate ?? today;
  const sections = useEventSections(view, selectedDate, nowMs);
  const isMonth = view === 'month';
  const addEvent = () =>
    navigation.navigate('EventEditor', {date: isMonth ? chosenDate : undefined});

  return (
    <ListScreen
      header={<TabHeader />}
      isRefreshable
      hero={
        <Hero isFading={isMonth}>
          <HeroTitle title={t('calendar.title')}>
            <Row>
              <FindDateButton />
              <IconButton
                variant="inverse"
                icon="plus"
                label={t('calendar.newEvent')}
                onPress={addEvent}
              />
            </Row>
          </HeroTitle>
        </Hero>
      }
      listHeader={
        <>
          {isMonth ? (
            <MonthCard
              today={today}
              selectedDate={selectedDate}
              onSelect={setChosenDate}
              onShowAgenda={() => setView('upcoming')}
            />
          ) : (
            <AgendaControls view={view} onChange={setView} />
          )}
          {isMonth && <AwayBanner date={selectedDate} />}
          <CalendarSyncBanner isDismissible />
        </>
      }
      sections={sections}
      renderItem={event => <AgendaRow key={event.id} event={event} nowMs={nowMs} />}
      emptyState={<NoEvents view={view} date={selectedDate} onAdd={addEvent} />}
      listFooter={isMonth && <CalendarLinks />}
    />
  );
}

function FindDateButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const props = {
    variant: 'translucent',
    icon: 'calendar-search',
    label: t('calendar.findDate.title'),
    onPress: () => navigation.navigate('FindDate'),
  } as const;
  return width / fontScale < LABELLED_BUTTON_MIN_WIDTH ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} size="small" />
  );
}

function AgendaControls({
  view,
  onChange,
}: {
  view: CalendarView;
  onChange(view: CalendarView): void;
}) {
  const {t} = useTranslation();
  const options = (['upcoming', 'past'] as const).map(value => ({
    value,
    label: t(`calendar.overview.${value}`),
  }));
  return (
    <Row>
      <View style={flexStyles.fill}>
        <SegmentedControl<CalendarView>
          label={t('calendar.title')}
          options={options}
          value={view}
          onChange={onChange}
        />
      </View>
      <IconButton
        variant="outlined"
        icon="calendar-month-outline"
        label={t('calendar.overview.showMonth')}
        onPress={() => onChange('month')}
      />
    </Row>
  );
}

function AwayBanner({date}: {date: string}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormats();
  const formatNames = useNameList();
  const userIds = useAppSelector(selectUnavailabilities)
    .filter(({from, to}) => from <= date && date <= to)
    .map(item => item.userId);
  const names = formatNames(uniq(userIds));
  return names ? (
    <Banner
      tone="warning"
      icon="calendar-remove-outline"
      text={t('calendar.overview.away', {date: formatDate(date), names})}
    />
  ) : null;
}

function NoEvents({view, date, onAdd}: {view: CalendarView; date: string; onAdd(): void}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormats();
  switch (view) {
    case 'month':
      return (
        <RowCard>
          <ListRow
            title={t('calendar.overview.nothingFromDate', {date: formatDate(date)})}
            subtitle={t('calendar.overview.addOnDate')}
            leading={<IconTile icon="plus" tone="solid" />}
            onPress={onAdd}
          />
        </RowCard>
      );
    case 'upcoming':
      return (
        <EmptyState
          icon="calendar-star"
          title={t('calendar.overview.emptyTitle')}
          text={t('calendar.overview.emptyText')}
          action={{label: t('calendar.addEvent'), icon: 'plus', onPress: onAdd}}
        />
      );
    case 'past':
      return (
        <EmptyState
          icon="history"
          title={t('calendar.overview.noPastTitle')}
          text={t('calendar.overview.noPastText')}
        />
      );
  }
}
