import moment from 'moment';
import type {MomentInput} from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as yup from 'yup';
import {FormDateField, Row, useFontScale} from '../../components';
import {useToday} from '../../hooks';
import {i18n} from '../../locales/i18n';

/** A close time in the device's time zone. */
interface CloseTimeValues {
  closeDate: string;
  closeTime: string;
}

export function toCloseTimeValues(closesAt: MomentInput): CloseTimeValues {
  return {
    closeDate: moment(closesAt).format('YYYY-MM-DD'),
    closeTime: moment(closesAt).format('HH:mm'),
  };
}

export function toClosesAt({closeDate, closeTime}: CloseTimeValues): string {
  return moment(`${closeDate}T${closeTime}`).toISOString();
}

export const closeTimeSchema = yup.object({
  closeDate: yup
    .string()
    .test('range', i18n.t('polls.closeTimeRange'), (_date, {parent}) =>
      moment(toClosesAt(parent)).isBetween(moment(), moment().add(1, 'year')),
    ),
});

/** The widths below which the fields stack, at normal text size. */
const MIN_DATE_WIDTH = 180;
const MIN_TIME_WIDTH = 140;

export function CloseTimeFields() {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const today = useToday();
  return (
    <Row isWrapping gap={12} style={styles.row}>
      <View style={[styles.date, {flexBasis: MIN_DATE_WIDTH * fontScale}]}>
        <FormDateField
          name="closeDate"
          mode="date"
          label={t('polls.closeDate')}
          minimumDate={today}
        />
      </View>
      <View style={[styles.time, {flexBasis: MIN_TIME_WIDTH * fontScale}]}>
        <FormDateField name="closeTime" mode="time" label={t('polls.closeTime')} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  date: {flexGrow: 3, flexShrink: 1},
  time: {flexGrow: 2, flexShrink: 1},
});
