import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {createTextSchema, FormTextField} from '../../components';
import {fieldLimits} from '../../services/api';
import {FormSheet} from './FormSheet';
import type {FormSheetProps} from './FormSheet';

const schema = yup.object({name: createTextSchema(fieldLimits.UpdateSetlistRequest.name)});

type NameSheetProps = Omit<FormSheetProps<{name: string}>, 'schema' | 'renderFields'> & {
  hint?: string;
};

export function NameSheet({hint, ...props}: NameSheetProps) {
  const {t} = useTranslation();
  return (
    <FormSheet
      {...props}
      schema={schema}
      renderFields={submitForm => (
        <FormTextField
          autoFocus
          name="name"
          label={t('setlists.name')}
          placeholder={t('setlists.namePlaceholder')}
          hint={hint}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    />
  );
}
