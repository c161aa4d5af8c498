import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {BottomSheet} from '../layout/BottomSheet';
import {ListRow} from '../layout/ListRow';
import {flexStyles} from '../layout/Row';
import {PickerField, SearchField} from './TextField';
import type {PickerFieldProps} from './TextField';

interface Choice {
  value: string;
  title: string;
  subtitle?: string;
}

interface SearchableChoiceFieldProps extends Omit<PickerFieldProps, 'onPress'> {
  value: string;
  searchPlaceholder: string;
  searchChoices(query: string): Choice[];
  onChange(value: string): void;
}

/** A field whose value comes from a searchable list. */
export function SearchableChoiceField({
  value,
  searchPlaceholder,
  searchChoices,
  onChange,
  ...fieldProps
}: SearchableChoiceFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseValue(chosenValue: string) {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <PickerField {...fieldProps} onPress={openSheet} />
      <BottomSheet title={fieldProps.label} isTall isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceList
          value={value}
          searchPlaceholder={searchPlaceholder}
          searchChoices={searchChoices}
          onChange={chooseValue}
        />
      </BottomSheet>
    </>
  );
}

function ChoiceList({
  value,
  searchPlaceholder,
  searchChoices,
  onChange,
}: Pick<SearchableChoiceFieldProps, 'value' | 'searchPlaceholder' | 'searchChoices' | 'onChange'>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      <View style={flexStyles.fill}>
        <FlashList
          data={searchChoices(query)}
          keyExtractor={choice => choice.value}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Text color="textMuted" align="center">
              {t('common.noMatches')}
            </Text>
          }
          renderItem={({item}) => (
            <ListRow
              title={item.title}
              subtitle={item.subtitle}
              aria-selected={item.value === value}
              trailing={item.value === value && <Icon name="check" color="primary" />}
              onPress={() => onChange(item.value)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: 8}});
