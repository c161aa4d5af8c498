import {FlashList} from '@shopify/flash-list';
import {useField} from 'formik';
import {sortBy} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  BottomSheet,
  CheckMark,
  Divider,
  flexStyles,
  ListRow,
  PickerField,
  SearchField,
  Text,
  TextField,
} from '../../components';
import {createTextMatcher} from '../../domain/searchText';
import {joinDetails} from '../../domain/text';

/** Maps ISO 4217 codes to names. Hermes has no Intl.DisplayNames. */
function useCurrencyNames(): Record<string, string> {
  const {t} = useTranslation();
  return useMemo(() => t('currencies', {returnObjects: true}), [t]);
}

interface CurrencyListProps {
  selectedCode: string;
  onSelect(code: string): void;
}

/** Mounts with the sheet, so each opening starts without a query and with selectedCode first. */
function CurrencyList({selectedCode, onSelect}: CurrencyListProps) {
  const {t} = useTranslation();
  const names = useCurrencyNames();
  const [query, setQuery] = useState('');
  const [firstCode] = useState(selectedCode);
  const matchesQuery = createTextMatcher(query);
  const codes = sortBy(
    Object.keys(names).filter(code => matchesQuery(`${code} ${names[code]}`)),
    [code => code !== firstCode, code => names[code]],
  );
  return (
    <>
      <SearchField placeholder={t('band.currencySearch')} value={query} onChangeText={setQuery} />
      <View style={flexStyles.fill}>
        <FlashList
          data={codes}
          renderItem={({item: code}) => (
            <ListRow
              role="radio"
              aria-checked={code === selectedCode}
              title={names[code]}
              subtitle={code}
              leading={<CheckMark isRound isChecked={code === selectedCode} />}
              onPress={() => onSelect(code)}
            />
          )}
          keyExtractor={code => code}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Text color="textMuted" align="center" style={styles.emptyText}>
              {t('band.currencyNoMatch')}
            </Text>
          }
        />
      </View>
    </>
  );
}

/** Edits the value "currency" of the enclosing FormikProvider. */
export function CurrencyField({isLocked}: {isLocked: boolean}) {
  const {t} = useTranslation();
  const [{value: code}, {error}, {setValue}] = useField<string>('currency');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('band.currency');
  const valueText = joinDetails(code, useCurrencyNames()[code]);
  if (isLocked) {
    return (
      <TextField
        readOnly
        icon="lock-outline"
        label={label}
        value={valueText}
        hint={t('band.currencyLocked')}
      />
    );
  }
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        hint={t('band.currencyHint')}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      <BottomSheet isTall title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <CurrencyList
          selectedCode={code}
          onSelect={selectedCode => {
            setValue(selectedCode);
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: 8}, emptyText: {paddingVertical: 32}});
