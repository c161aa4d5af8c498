import moment from 'moment';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Avatar, flexStyles, Row, Text} from '../../../components';
import {sizes} from '../../../theme';
import type {GridLayout} from './useGridLayout';

interface MonthHeaderRowProps {
  /** YYYY-MM. */
  month: string;
  userIds: string[];
  grid: GridLayout | undefined;
}

/** Names the month of the DayRows below it, and the member of each of their columns. */
export function MonthHeaderRow({month, userIds, grid}: MonthHeaderRowProps) {
  const {t} = useTranslation();
  const firstDay = moment(month);
  const title = firstDay.format('MMMM YYYY');
  if (!grid) {
    return (
      <Row style={styles.titleRow}>
        <Text variant="subtitle" role="heading" style={flexStyles.fill}>
          {title}
        </Text>
        <Text variant="micro" color="textMuted">
          {t('calendar.findDate.free')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={0} accessible role="heading" aria-label={title} style={styles.row}>
      <View style={{width: grid.dateWidth}}>
        <Text variant="subtitle">{firstDay.format('MMM')}</Text>
        {firstDay.year() !== moment().year() && (
          <Text variant="micro" color="textMuted">
            {firstDay.year()}
          </Text>
        )}
      </View>
      {userIds.map(userId => (
        <View key={userId} style={styles.cell}>
          <Avatar userId={userId} size={32} />
        </View>
      ))}
      <Text variant="micro" color="textMuted" align="right" style={{width: grid.totalWidth}}>
        {t('calendar.findDate.free')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: {paddingTop: 12, paddingBottom: 4},
  row: {minHeight: sizes.control},
  cell: {flex: 1, alignItems: 'center'},
});
