import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components';
import type {PracticeDay} from '../../domain/practice';
import {applyOpacity, useTheme} from '../../theme';

const CELL_GAP = 3;
const WEEKDAY_COLUMN_WIDTH = 16;

/** Reports whether week contains the first of a month. */
const startsMonth = (week: PracticeDay[]) =>
  week.some(day => day.date.endsWith('-01') && !day.isFuture);

/** One column per week and one cell per day, darker for more minutes. */
export function HeatMap({weeks}: {weeks: PracticeDay[][]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const levelColors = [
    colors.surfaceVariant,
    applyOpacity(colors.primary, 0.32),
    applyOpacity(colors.primary, 0.62),
    colors.primary,
  ];
  const practicedDayCount = weeks.flat().filter(day => day.minutes > 0).length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.heatMapLabel', {count: practicedDayCount, weeks: weeks.length})}
      style={styles.map}>
      <View style={styles.monthRow}>
        {weeks.map(
          (week, index) =>
            startsMonth(week) && (
              <View
                key={week[0].date}
                style={[styles.monthLabel, {left: `${(100 * index) / weeks.length}%`}]}>
                <Label isAxis text={moment(week[6].date).format('MMM')} />
              </View>
            ),
        )}
      </View>
      {weeks[0].map(({date}, dayIndex) => (
        <Row key={date} gap={CELL_GAP}>
          <View style={styles.weekday}>
            {dayIndex % 2 === 0 && <Label isAxis text={moment(date).format('dd')[0]} />}
          </View>
          {weeks.map(({[dayIndex]: day}) => (
            <View
              key={day.date}
              style={[styles.cell, !day.isFuture && {backgroundColor: levelColors[day.level]}]}
            />
          ))}
        </Row>
      ))}
      <Row isWrapping gap={4} style={styles.legend}>
        <Label text={t('practice.heatMapRange', {weeks: weeks.length})} />
        <Row gap={4}>
          <Label text={t('practice.less')} />
          {levelColors.map(backgroundColor => (
            <View key={backgroundColor} style={[styles.swatch, {backgroundColor}]} />
          ))}
          <Label text={t('practice.more')} />
        </Row>
      </Row>
    </View>
  );
}

/** An axis label keeps its size, because the grid does. */
function Label({text, isAxis = false}: {text: string; isAxis?: boolean}) {
  return (
    <Text variant="micro" weight="regular" color="textMuted" allowFontScaling={!isAxis}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  map: {gap: CELL_GAP},
  monthRow: {height: 16, marginLeft: WEEKDAY_COLUMN_WIDTH + CELL_GAP},
  monthLabel: {position: 'absolute', width: 32},
  weekday: {width: WEEKDAY_COLUMN_WIDTH, marginVertical: -4},
  cell: {flex: 1, aspectRatio: 1, borderRadius: 4.5},
  legend: {justifyContent: 'space-between', marginTop: 6},
  swatch: {width: 11, height: 11, borderRadius: 3.5},
});
