import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {flexStyles, Icon, Text, Touchable} from '../../../components';
import {useNameList} from '../../../components/lists/nameList';
import type {DayAvailability} from '../../../domain/availability';
import {joinDetails} from '../../../domain/text';
import {useDateFormats} from '../../../hooks';
import {createStyles, radii, sizes} from '../../../theme';
import type {GridLayout} from './useGridLayout';

interface DayRowProps {
  day: DayAvailability;
  userIds: string[];
  /** Without it, the row says in words who is away. */
  grid: GridLayout | undefined;
  isSelected: boolean;
  onPress(): void;
}

export function DayRow({day, userIds, grid, isSelected, onPress}: DayRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatNames = useNameList();
  const {formatDateWithWeekday} = useDateFormats();
  const {date, blockedUserIds, events, isFree} = day;
  const isBooked = events.length > 0;
  const isHighlighted = isSelected && isFree;
  const titles = events.map(event => event.title).join(', ');
  const description = joinDetails(
    isFree && t('calendar.findDate.everyoneFree'),
    isBooked && t('calendar.findDate.bookedFor', {titles}),
    blockedUserIds.length > 0 && t('calendar.findDate.away', {names: formatNames(blockedUserIds)}),
  );
  const dateProps = {
    variant: 'label',
    weight: isSelected ? 'semiBold' : 'medium',
    color: isHighlighted ? 'success' : 'text',
  } as const;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDateWithWeekday(date)}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected, isHighlighted && styles.selectedFree]}>
      {grid ? (
        <>
          <Text {...dateProps} style={{width: grid.dateWidth}}>
            {moment(date).format('ddd D')}
          </Text>
          {isBooked ? (
            <BookingBar titles={titles} />
          ) : (
            userIds.map(userId => (
              <MemberCell
                key={userId}
                isBlocked={blockedUserIds.includes(userId)}
                isHighlighted={isHighlighted}
              />
            ))
          )}
        </>
      ) : (
        <View style={styles.texts}>
          <Text {...dateProps}>{formatDateWithWeekday(date)}</Text>
          <Text variant="caption" color={isFree ? 'success' : 'textMuted'} numberOfLines={3}>
            {description}
          </Text>
        </View>
      )}
      {!isBooked && (
        <Text
          variant="label"
          weight={isFree ? 'semiBold' : 'regular'}
          color={isFree ? 'success' : 'textMuted'}
          align="right"
          style={{minWidth: grid?.totalWidth}}>
          {isFree
            ? t('calendar.findDate.all')
            : `${userIds.length - blockedUserIds.length}/${userIds.length}`}
        </Text>
      )}
    </Touchable>
  );
}

function BookingBar({titles}: {titles: string}) {
  const styles = useStyles();
  return (
    <View style={styles.booking}>
      <Icon name="calendar-check" size={16} color="onPrimaryContainer" />
      <Text variant="caption" color="onPrimaryContainer" numberOfLines={2} style={flexStyles.fill}>
        {titles}
      </Text>
    </View>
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
  row: {
    minHeight: sizes.control - 4,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -8,
    marginBottom: 2,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.banner,
  },
  selected: {backgroundColor: colors.surfaceVariant},
  selectedFree: {backgroundColor: colors.successContainer},
  texts: {flex: 1, marginRight: 8},
  cell: {flex: 1, alignItems: 'center'},
  mark: {width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  blockedMark: {backgroundColor: colors.dangerContainer},
  highlightedMark: {backgroundColor: colors.success},
  booking: {
    flex: 1,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 4,
    paddingHorizontal: 10,
    borderRadius: 10,
    backgroundColor: colors.primaryContainer,
  },
}));
