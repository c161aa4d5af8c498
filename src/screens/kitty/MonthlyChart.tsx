import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, flexStyles, Row, Text} from '../../components';
import {selectKittyEntries} from '../../core/kitty/kittySelectors';
import {calculateChartStep, calculateMonthlyTotals} from '../../domain/kitty';
import {formatRoundedAmount, getFractionDigits} from '../../domain/money';
import {useAppSelector, useMoneyFormats, useToday} from '../../hooks';
import {createStyles} from '../../theme';

const MONTH_COUNT = 6;
const PLOT_HEIGHT = 88;
const LABEL_HEIGHT = 16;
const MIN_BAR_HEIGHT = 2;
const GRID_LINE_INDEXES = [2, 1, 0];

/** Confirmed income and expenses of the last months, as pairs of bars. */
export function MonthlyChart() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {currency, locale, formatMoney} = useMoneyFormats();
  const entries = useAppSelector(selectKittyEntries);
  const today = useToday();
  const months = useMemo(
    () => calculateMonthlyTotals(entries, today, MONTH_COUNT),
    [entries, today],
  );
  const maxMinor = Math.max(...months.flatMap(month => [month.incomeMinor, month.expenseMinor]));
  const stepMinor = calculateChartStep(maxMinor, 10 ** getFractionDigits(currency));
  const getBarSize = (amountMinor: number) => ({
    height: amountMinor && Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amountMinor) / (2 * stepMinor)),
  });

  return (
    <Card>
      <Row isWrapping gap={6}>
        <Text variant="subtitle" role="heading" style={flexStyles.grow}>
          {t('kitty.chartTitle')}
        </Text>
        <Row gap={6}>
          <View style={[styles.swatch, styles.income]} />
          <Text variant="caption" color="textMuted">
            {t('kitty.in')}
          </Text>
          <View style={[styles.swatch, styles.expense]} />
          <Text variant="caption" color="textMuted">
            {t('kitty.out')}
          </Text>
        </Row>
      </Row>
      <Row style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {GRID_LINE_INDEXES.map(index => (
            <Text
              key={index}
              variant="micro"
              weight="regular"
              color="textMuted"
              allowFontScaling={false}>
              {formatRoundedAmount(index * stepMinor, currency, locale)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View style={styles.grid}>
            {GRID_LINE_INDEXES.map(index => (
              <View key={index} style={styles.gridLine} />
            ))}
          </View>
          {months.map(({month, incomeMinor, expenseMinor}) => {
            const isCurrent = today.startsWith(month);
            const label = t('kitty.chartMonth', {
              month: moment(month).format('MMMM'),
              income: formatMoney(incomeMinor),
              expense: formatMoney(expenseMinor),
            });
            return (
              <View key={month} accessible role="img" aria-label={label} style={styles.month}>
                <View style={styles.bars}>
                  <View style={[styles.bar, styles.income, getBarSize(incomeMinor)]} />
                  <View style={[styles.bar, styles.expense, getBarSize(expenseMinor)]} />
                </View>
                <Text
                  variant="micro"
                  weight={isCurrent ? 'semiBold' : 'medium'}
                  color={isCurrent ? 'text' : 'textMuted'}
                  maxFontSizeMultiplier={1.3}>
                  {moment(month).format('MMM')}
                </Text>
              </View>
            );
          })}
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  swatch: {width: 9, height: 9, marginLeft: 6, borderRadius: 3},
  income: {backgroundColor: colors.primary},
  expense: {backgroundColor: colors.fieldBorder},
  chart: {alignItems: 'flex-start', marginTop: -4},
  axis: {height: PLOT_HEIGHT + LABEL_HEIGHT, justifyContent: 'space-between'},
  plot: {flex: 1, flexDirection: 'row', marginTop: LABEL_HEIGHT / 2},
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  gridLine: {height: 1, backgroundColor: colors.outline, opacity: 0.7},
  month: {flex: 1, alignItems: 'center', gap: 5},
  bars: {
    height: PLOT_HEIGHT,
    width: '60%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  bar: {flex: 1, maxWidth: 16, borderTopLeftRadius: 5, borderTopRightRadius: 5},
}));
