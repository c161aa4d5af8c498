import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {createTextSchema, FormTextField} from '../../components';
import {i18n} from '../../locales/i18n';
import {fieldLimits} from '../../services/api';

export interface BandValues {
  name: string;
  genre: string;
  currency: string;
}

export const bandSchema = yup.object({
  name: createTextSchema(fieldLimits.CreateBandRequest.name),
  genre: createTextSchema(fieldLimits.CreateBandRequest.genre),
  currency: yup
    .string()
    .required(i18n.t('band.currencyInvalid'))
    .matches(/^\s*[a-z]{3}\s*$/i, i18n.t('band.currencyInvalid')),
});

export function toBandRequest(values: BandValues): BandValues {
  return {...values, currency: values.currency.trim().toUpperCase()};
}

export function BandFields({isCurrencyLocked = false}: {isCurrencyLocked?: boolean}) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField name="name" label={t('band.name')} autoCapitalize="words" />
      <FormTextField
        name="genre"
        label={t('band.genre')}
        placeholder={t('band.genrePlaceholder')}
      />
      <FormTextField
        name="currency"
        label={t('band.currency')}
        hint={t(isCurrencyLocked ? 'band.currencyLocked' : 'band.currencyHint')}
        readOnly={isCurrencyLocked}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
