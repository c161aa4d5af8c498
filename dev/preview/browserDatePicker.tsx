import type {DatePicker, DatePickerProps} from '../../src/services/device/types';

const inputStyle = {
  padding: 12,
  borderRadius: 16,
  border: '1px solid gray',
  font: '18px Poppins-Regular',
};

function Picker({mode, value, minimumDate, maximumDate, isDark, onChange}: DatePickerProps) {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <input
      aria-label={`Pick ${mode}`}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{...inputStyle, colorScheme}}
      onChange={({target}) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDatePicker: DatePicker = {isInline: true, Picker};
