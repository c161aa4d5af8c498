import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  DateField,
  Field,
  Row,
  SegmentedControl,
  Text,
  useFontScale,
  SearchableChoiceField,
} from '../../../components';
import {
  countSeriesEvents,
  EVENT_DATE_LIMITS,
  moveStart,
  setEndTime,
} from '../../../domain/calendar/eventForm';
import type {EventFormValues} from '../../../domain/calendar/eventForm';
import {addDays} from '../../../domain/calendar/plainDate';
import {
  formatZoneOffset,
  getZoneCity,
  getZoneRegion,
  searchTimeZones,
} from '../../../domain/calendar/timeZones';

const MIN_DATE_WIDTH = 148;
const MIN_TIME_WIDTH = 144;
const DEFAULT_REPEAT_DAYS = 12 * 7;

export function PeriodFields() {
  const {t} = useTranslation();
  const {values, errors, setValues, setFieldValue} = useFormikContext<EventFormValues>();
  const fontScale = useFontScale();
  const dateStyle = {flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale};
  const timeStyle = {flexGrow: 1, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale};
  return (
    <>
      <Row isWrapping style={styles.pair}>
        <View style={dateStyle}>
          <DateField
            {...EVENT_DATE_LIMITS}
            mode="date"
            label={t('calendar.fields.startDate')}
            value={values.startDate}
            onChange={date => setValues(moveStart(values, date, values.startTime))}
          />
        </View>
        <View style={timeStyle}>
          <DateField
            mode="time"
            label={t('calendar.fields.startTime')}
            value={values.startTime}
            onChange={time => setValues(moveStart(values, values.startDate, time))}
          />
        </View>
      </Row>
      <Row isWrapping style={styles.pair}>
        <View style={dateStyle}>
          <DateField
            {...EVENT_DATE_LIMITS}
            mode="date"
            label={t('calendar.fields.endDate')}
            value={values.endDate}
            error={errors.endTime}
            onChange={date => setFieldValue('endDate', date)}
          />
        </View>
        <View style={timeStyle}>
          <DateField
            mode="time"
            label={t('calendar.fields.endTime')}
            value={values.endTime}
            onChange={time => setValues(setEndTime(values, time))}
          />
        </View>
      </Row>
    </>
  );
}

export function TimeZoneField() {
  const {t} = useTranslation();
  const {values, errors, setFieldValue} = useFormikContext<EventFormValues>();
  return (
    <SearchableChoiceField
      label={t('calendar.fields.timeZone')}
      icon="earth"
      value={values.timeZone}
      valueText={`${getZoneCity(values.timeZone)} (${formatZoneOffset(values.timeZone, values.startDate)})`}
      error={errors.timeZone}
      searchPlaceholder={t('calendar.editor.searchZones')}
      searchChoices={query =>
        searchTimeZones(query, values.timeZone).map(zone => ({
          value: zone,
          title: getZoneCity(zone),
          subtitle: getZoneRegion(zone),
        }))
      }
      onChange={timeZone => setFieldValue('timeZone', timeZone)}
    />
  );
}

export function RepeatFields() {
  const {t} = useTranslation();
  const {values, errors, setValues, setFieldValue} = useFormikContext<EventFormValues>();
  const label = t('calendar.fields.repeat');
  const options = (['none', 'weekly', 'fortnightly'] as const).map(value => ({
    value,
    label: t(`calendar.editor.repeats.${value}`),
  }));
  const repeatUntil = values.repeatUntil || addDays(values.startDate, DEFAULT_REPEAT_DAYS);
  return (
    <>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={options}
          value={values.repeat}
          onChange={repeat => setValues({...values, repeat, repeatUntil})}
        />
      </Field>
      {values.repeat !== 'none' && (
        <>
          <DateField
            {...EVENT_DATE_LIMITS}
            mode="date"
            label={t('calendar.fields.repeatUntil')}
            value={repeatUntil}
            error={errors.repeatUntil}
            onChange={date => setFieldValue('repeatUntil', date)}
          />
          {!errors.repeatUntil && (
            <Text variant="caption" color="textMuted" style={styles.hint}>
              {t('calendar.editor.seriesCount', {count: countSeriesEvents(values)})}
            </Text>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
  hint: {marginTop: -6, marginHorizontal: 4},
});
