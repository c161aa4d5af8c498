import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDateFormats, useDevice} from '../../hooks';
import type {DatePickerProps} from '../../services/device/types';
import {useTheme} from '../../theme';
import {BottomSheet} from '../layout/BottomSheet';
import {Button} from './Button';
import {PickerField} from './TextField';

type PickerOptions = Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
>;

interface DatePickerSheetProps extends PickerOptions {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** The device's picker: in a sheet where it is inline, and as its own dialog elsewhere. */
function DatePickerSheet({title, isOpen, onClose, onChange, ...options}: DatePickerSheetProps) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {Picker, isInline} = useDevice().datePicker;
  if (isInline) {
    return (
      <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
        <Picker {...options} isDark={isDark} onChange={onChange} onDismiss={onClose} />
        <Button label={t('common.done')} onPress={onClose} />
      </BottomSheet>
    );
  }
  function closeAndChange(value: string) {
    onClose();
    onChange(value);
  }
  return isOpen ? (
    <Picker {...options} isDark={isDark} onChange={closeAndChange} onDismiss={onClose} />
  ) : null;
}

export interface DateFieldProps extends PickerOptions {
  label: string;
  error?: string;
}

/** Edits a YYYY-MM-DD date or an HH:mm time. */
export function DateField({label, error, ...options}: DateFieldProps) {
  const {formatDateWithWeekday, formatTime} = useDateFormats();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = options.mode === 'date';
  return (
    <>
      <PickerField
        label={label}
        error={error}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={
          isDate
            ? formatDateWithWeekday(options.value)
            : formatTime(moment.utc(options.value, 'HH:mm'))
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <DatePickerSheet
        {...options}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
