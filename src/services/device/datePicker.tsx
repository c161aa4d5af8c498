import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {DatePicker, DatePickerProps} from './types';

const formats = {date: 'YYYY-MM-DD', time: 'HH:mm'};
const isInline = Platform.OS === 'ios';

/** Runs the native picker in UTC, where every wall-clock time exists exactly once. */
function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
  onDismiss,
}: DatePickerProps) {
  // Android resets the open dialog to value whenever a callback changes, so both keep their identity.
  const callbacks = useRef({onChange, onDismiss});
  useLayoutEffect(() => {
    callbacks.current = {onChange, onDismiss};
  });
  const reportChange = useCallback(
    (_event: unknown, date: Date) =>
      callbacks.current.onChange(moment.utc(date).format(formats[mode])),
    [mode],
  );
  const reportDismissal = useCallback(() => callbacks.current.onDismiss(), []);

  const parseLimit = (date?: string) => (date ? moment.utc(date).toDate() : undefined);
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      display={isInline ? inlineDisplay : 'default'}
      timeZoneName="UTC"
      themeVariant={isDark ? 'dark' : 'light'}
      value={moment.utc(value, formats[mode]).toDate()}
      minimumDate={parseLimit(minimumDate)}
      maximumDate={parseLimit(maximumDate)}
      onValueChange={reportChange}
      onDismiss={reportDismissal}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

export const datePicker: DatePicker = {isInline, Picker};
