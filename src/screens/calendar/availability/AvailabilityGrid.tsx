import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Avatar, Icon, Text, Touchable} from '../../../components';
import type {DayAvailability} from '../../../domain/availability';
import {useDateFormats, useMemberNames} from '../../../hooks';
import {createStyles, radii, sizes} from '../../../theme';

const DATE_COLUMN_WIDTH = 84;
const TOTAL_COLUMN_WIDTH = 34;

interface AvailabilityGridProps {
  days: DayAvailability[];
  userIds: string[];
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

/** Days against members. It scrolls sideways when the band is too large for the screen. */
export function AvailabilityGrid({days, userIds, selectedDate, onSelect}: AvailabilityGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateWithWeekday} = useDateFormats();
  const {getShortName} = useMemberNames();
  const {fontScale} = useWindowDimensions();
  const dateStyle = {width: DATE_COLUMN_WIDTH * fontScale};
  const totalStyle = {width: TOTAL_COLUMN_WIDTH * fontScale};

  function describeDay({date, blockedUserIds, events, isFree}: DayAvailability) {
    const parts = [
      formatDateWithWeekday(date),
      isFree && t('calendar.findDate.everyoneFree'),
      ...events.map(({title}) => t('calendar.findDate.bookedFor', {title})),
      blockedUserIds.length > 0 &&
        t('calendar.findDate.away', {names: blockedUserIds.map(getShortName).join(', ')}),
    ];
    return parts.filter(Boolean).join(', ');
  }

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.grow}>
      <View role="radiogroup" style={styles.grow}>
        <View aria-hidden style={styles.row}>
          <View style={dateStyle} />
          {userIds.map(userId => (
            <View key={userId} style={styles.cell}>
              <Avatar userId={userId} size={32} />
            </View>
          ))}
          <Text variant="micro" color="textMuted" align="right" style={totalStyle}>
            {t('calendar.findDate.free')}
          </Text>
        </View>
        {days.map(day => {
          const isSelected = day.date === selectedDate;
          const isHighlighted = isSelected && day.isFree;
          return (
            <Touchable
              key={day.date}
              role="radio"
              aria-label={describeDay(day)}
              aria-checked={isSelected}
              onPress={() => onSelect(day.date)}
              style={[
                styles.row,
                isSelected && styles.selected,
                isHighlighted && styles.selectedFree,
              ]}>
              <Text
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isHighlighted ? 'success' : 'text'}
                style={dateStyle}>
                {formatDateWithWeekday(day.date)}
              </Text>
              {day.events.length > 0 ? (
                <View style={styles.booking}>
                  <Icon name="calendar-check" size={16} color="onPrimaryContainer" />
                  <Text
                    variant="caption"
                    color="onPrimaryContainer"
                    numberOfLines={1}
                    style={styles.bookingTitle}>
                    {day.events.map(event => event.title).join(', ')}
                  </Text>
                </View>
              ) : (
                <>
                  {userIds.map(userId => (
                    <MemberCell
                      key={userId}
                      isBlocked={day.blockedUserIds.includes(userId)}
                      isHighlighted={isHighlighted}
                    />
                  ))}
                  <Text
                    variant="label"
                    weight={day.isFree ? 'semiBold' : 'regular'}
                    color={day.isFree ? 'success' : 'textMuted'}
                    align="right"
                    style={totalStyle}>
                    {day.isFree
                      ? t('calendar.findDate.all')
                      : `${userIds.length - day.blockedUserIds.length}/${userIds.length}`}
                  </Text>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

function MemberCell({isBlocked, isHighlighted}: {isBlocked: boolean; isHighlighted: boolean}) {
  const styles = useStyles();
  const freeColor = isHighlighted ? 'surface' : 'success';
  return (
    <View style={styles.cell}>
      <View
        style={[
          styles.mark,
          isBlocked && styles.blockedMark,
          isHighlighted && styles.highlightedMark,
        ]}>
        <Icon
          name={isBlocked ? 'close' : 'check'}
          size={17}
          color={isBlocked ? 'danger' : freeColor}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  grow: {flexGrow: 1},
  row: {
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.banner,
  },
  selected: {backgroundColor: colors.surfaceVariant},
  selectedFree: {backgroundColor: colors.successContainer},
  cell: {flexGrow: 1, width: 34, alignItems: 'center'},
  mark: {width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  blockedMark: {backgroundColor: colors.dangerContainer},
  highlightedMark: {backgroundColor: colors.success},
  // A width of 0 keeps a long title from widening the scrolling content.
  booking: {
    flexGrow: 1,
    width: 0,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 4,
    paddingHorizontal: 10,
    borderRadius: 10,
    backgroundColor: colors.primaryContainer,
  },
  bookingTitle: {flex: 1},
}));
