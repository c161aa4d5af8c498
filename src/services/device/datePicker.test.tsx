import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {datePicker} from './datePicker';
import type {DatePickerProps} from './types';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];
const createPicker = (props: Partial<DatePickerProps> = {}) => (
  <datePicker.Picker
    mode="date"
    value="2027-03-28"
    isDark={false}
    onChange={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);

it('passes value as midnight in UTC', () => {
  render(createPicker());

  expect(getNativeProps()).toMatchObject({
    value: new Date('2027-03-28T00:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it.each([
  ['date', '2027-03-01', '2027-03-28'],
  ['time', '20:00', '01:30'],
] as const)('reports the chosen %s in UTC', (mode, value, expected) => {
  const onChange = jest.fn();
  render(createPicker({mode, value, onChange}));

  getNativeProps().onValueChange({}, new Date('2027-03-28T01:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('keeps the identity of its native callbacks across renders', () => {
  const {rerender} = render(createPicker());
  const {onValueChange, onDismiss} = getNativeProps();

  rerender(createPicker());

  expect(getNativeProps()).toMatchObject({onValueChange, onDismiss});
});

it('reports a dismissal to the latest onDismiss', () => {
  const onDismiss = jest.fn();
  const {rerender} = render(createPicker());
  rerender(createPicker({onDismiss}));

  getNativeProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
