import {useField} from 'formik';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {BottomSheet, Icon, ListRow, PickerField} from '../../components';

interface Choice {
  value: string;
  title: string;
  subtitle?: string;
  leading: ReactNode;
}

interface ChoiceFieldProps {
  name: string;
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  choices: Choice[];
}

/** Sets the form's value name from a sheet of choices. */
export function ChoiceField({name, choices, ...fieldProps}: ChoiceFieldProps) {
  const [{value: selectedValue}, , {setValue}] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <BottomSheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" style={styles.choices}>
          {choices.map(({value, ...rowProps}) => (
            <ListRow
              key={value}
              {...rowProps}
              role="radio"
              aria-checked={value === selectedValue}
              trailing={value === selectedValue && <Icon name="check" color="primary" />}
              onPress={() => {
                setValue(value);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({choices: {paddingHorizontal: 8}});
