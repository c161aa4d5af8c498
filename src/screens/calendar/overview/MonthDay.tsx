import moment from 'moment';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {Text, Touchable} from '../../../components';
import type {EventType} from '../../../services/api';
import {createStyles, radii, sizes} from '../../../theme';

/** Seven fixed columns leave no room for larger text. */
export const MAX_GRID_SCALE = 1.3;

export interface MonthMarks {
  today: string;
  selectedDate: string;
  eventTypesByDate: Record<string, EventType[] | undefined>;
  isBlocked(date: string): boolean;
  onSelect(date: string): void;
}

/** The calendar library passes a day little but its date, so the rest comes by context. */
export const MonthMarksContext = createContext<MonthMarks | null>(null);

export function EventDot({type, isOnPrimary = false}: {type: EventType; isOnPrimary?: boolean}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.dot,
        styles[type],
        isOnPrimary && styles.dotOnPrimary,
        isOnPrimary && type === 'gig' && styles.gigOnPrimary,
      ]}
    />
  );
}

export function MonthDay({date: day}: {date?: DateData}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const marks = useContext(MonthMarksContext);
  if (!day || !marks) {
    return null;
  }
  const date = day.dateString;
  const isSelected = date === marks.selectedDate;
  const isToday = date === marks.today;
  const isBlocked = marks.isBlocked(date);
  const eventTypes = marks.eventTypesByDate[date] ?? [];
  const labels = [
    moment(date).format('dddd D MMMM'),
    isToday && t('common.today'),
    ...eventTypes.map(type => t(`calendar.types.${type}`)),
    isBlocked && t('calendar.overview.blocked'),
  ];
  const unselectedColor = isBlocked ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => marks.onSelect(date)}
      style={styles.target}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isSelected || isToday ? 'semiBold' : 'medium'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_GRID_SCALE}
          style={isBlocked && styles.blocked}>
          {day.day}
        </Text>
        <View style={styles.dots}>
          {eventTypes.map(type => (
            <EventDot key={type} type={type} isOnPrimary={isSelected} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: {backgroundColor: colors.primaryContainer},
  selected: {backgroundColor: colors.primary},
  blocked: {textDecorationLine: 'line-through'},
  dots: {position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2},
  dot: {width: 6, height: 6, borderRadius: radii.pill, borderWidth: 1},
  gig: {borderColor: colors.primary, backgroundColor: colors.primary},
  rehearsal: {borderColor: colors.chord},
  dotOnPrimary: {borderColor: colors.onPrimary},
  gigOnPrimary: {backgroundColor: colors.onPrimary},
}));
