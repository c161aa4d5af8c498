import {useField} from 'formik';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Button, FormTextField, IconButton} from '../../components';
import {fieldLimits} from '../../services/api';

interface OptionValues {
  id: string;
  text: string;
}

export const createOption = (): OptionValues => ({id: createUuid(), text: ''});

/** Edits the value "options" of the enclosing FormikProvider. inputsRef receives the inputs by index. */
export function OptionFields({inputsRef}: {inputsRef: RefObject<(TextInput | null)[]>}) {
  const {t} = useTranslation();
  const [{value: options}, , {setValue}] = useField<OptionValues[]>('options');
  const {minItems, maxItems} = fieldLimits.CreatePollRequest.options;
  const lastIndex = options.length - 1;
  return (
    <>
      {options.map(({id}, index) => (
        <FormTextField
          key={id}
          name={`options[${index}].text`}
          label={t('polls.option', {number: index + 1})}
          ref={input => {
            inputsRef.current[index] = input;
          }}
          autoFocus={index >= minItems}
          returnKeyType={index < lastIndex ? 'next' : 'done'}
          submitBehavior={index < lastIndex ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
          trailing={
            options.length > minItems && (
              <IconButton
                icon="close"
                color="textMuted"
                label={t('polls.removeOption', {number: index + 1})}
                onPress={() => setValue(options.filter(option => option.id !== id))}
              />
            )
          }
        />
      ))}
      {options.length < maxItems && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('polls.addOption')}
          onPress={() => setValue([...options, createOption()])}
        />
      )}
    </>
  );
}
