import {useField} from 'formik';
import {sortBy} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchableChoiceField, TextField} from '../../components';
import {createTextMatcher} from '../../domain/searchText';
import {joinDetails} from '../../domain/text';

/** Maps ISO 4217 codes to names. Hermes has no Intl.DisplayNames. */
function useCurrencyNames(): Record<string, string> {
  const {t} = useTranslation();
  return useMemo(() => t('currencies', {returnObjects: true}), [t]);
}

/** Edits the value "currency" of the enclosing FormikProvider. */
export function CurrencyField({isLocked}: {isLocked: boolean}) {
  const {t} = useTranslation();
  const [{value: selectedCode}, {error, initialValue}, {setValue}] = useField<string>('currency');
  const names = useCurrencyNames();
  const label = t('band.currency');
  const valueText = joinDetails(selectedCode, names[selectedCode]);

  function searchCurrencies(query: string) {
    const matchesQuery = createTextMatcher(query);
    const codes = Object.keys(names).filter(code => matchesQuery(`${code} ${names[code]}`));
    return sortBy(codes, [code => code !== initialValue, code => names[code]]).map(code => ({
      value: code,
      title: names[code],
      subtitle: code,
    }));
  }

  return isLocked ? (
    <TextField
      readOnly
      icon="lock-outline"
      label={label}
      value={valueText}
      hint={t('band.currencyLocked')}
    />
  ) : (
    <SearchableChoiceField
      label={label}
      value={selectedCode}
      valueText={valueText}
      hint={t('band.currencyHint')}
      error={error}
      searchPlaceholder={t('band.currencySearch')}
      searchChoices={searchCurrencies}
      onChange={setValue}
    />
  );
}
