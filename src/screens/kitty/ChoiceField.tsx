import {useField} from 'formik';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Icon, ListRow, ListSheet, PickerField} from '../../components';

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
      <ListSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={choices}
        getKey={choice => choice.value}
        renderItem={({value, ...rowProps}) => (
          <View style={styles.choice}>
            <ListRow
              {...rowProps}
              role="radio"
              aria-checked={value === selectedValue}
              trailing={value === selectedValue && <Icon name="check" color="primary" />}
              onPress={() => {
                setValue(value);
                setIsOpen(false);
              }}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({choice: {paddingHorizontal: 8}});
