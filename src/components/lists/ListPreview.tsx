import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button, Divider, ListSheet} from '..';

const MAX_INLINE_ROW_COUNT = 8;
const PREVIEW_ROW_COUNT = 5;

interface ListPreviewProps<Item> {
  /** The title of the sheet. */
  title: string;
  items: Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row that keeps its item's state needs a key. */
  renderItem(item: Item): ReactElement;
}

/** The rows of a card: all of a few items, or the first of many with a button that opens a sheet of all. */
export function ListPreview<Item>({title, items, getKey, renderItem}: ListPreviewProps<Item>) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTruncated = items.length > MAX_INLINE_ROW_COUNT;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const renderRow = (item: Item, index: number) => (
    <>
      {index > 0 && <Divider />}
      {renderItem(item)}
    </>
  );

  return (
    <View>
      {(isTruncated ? items.slice(0, PREVIEW_ROW_COUNT) : items).map((item, index) => (
        <View key={getKey(item)}>{renderRow(item, index)}</View>
      ))}
      {isTruncated && (
        <>
          <Divider />
          <Button
            variant="text"
            size="small"
            label={t('lists.showAll', {count: items.length})}
            onPress={openSheet}
          />
        </>
      )}
      <ListSheet
        title={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        items={items}
        getKey={getKey}
        renderItem={(item, index) => <View style={styles.sheetRow}>{renderRow(item, index)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({sheetRow: {paddingHorizontal: 8}});
