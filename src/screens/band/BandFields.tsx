import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {createTextSchema, FormTextField} from '../../components';
import {fieldLimits} from '../../services/api';
import {CurrencyField} from './CurrencyField';

export const bandSchema = yup.object({
  name: createTextSchema(fieldLimits.CreateBandRequest.name),
  genre: createTextSchema(fieldLimits.CreateBandRequest.genre),
});

interface BandFieldsProps {
  isNew?: boolean;
  isCurrencyLocked?: boolean;
}

export function BandFields({isNew = false, isCurrencyLocked = false}: BandFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        name="name"
        label={t('band.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="genre"
        label={t('band.genre')}
        placeholder={t('band.genrePlaceholder')}
      />
      <CurrencyField isLocked={isCurrencyLocked} />
    </>
  );
}
