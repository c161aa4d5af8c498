import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';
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
      onValueChange={(_, date) => onChange(moment.utc(date).format(formats[mode]))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePicker = {isInline, Picker};
