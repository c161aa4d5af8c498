import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {BottomSheet} from './BottomSheet';
import type {BottomSheetProps} from './BottomSheet';
import {ConfirmProvider} from './ConfirmProvider';

/** More rows than this fill the screen, so the sheet is tall and virtualizes them. */
const MAX_STATIC_ROW_COUNT = 12;

interface ListSheetProps<Item> extends Omit<BottomSheetProps, 'isTall' | 'children'> {
  items: Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem(item: Item, index: number): ReactElement;
  /** The row that a long list opens at. */
  initialIndex?: number;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A sheet for a list of any length. It is as high as a short list, and mounts a part of a long one. */
export function ListSheet<Item>({
  items,
  getKey,
  renderItem,
  initialIndex,
  header,
  footer,
  ...sheetProps
}: ListSheetProps<Item>) {
  const isLong = items.length > MAX_STATIC_ROW_COUNT;
  return (
    <BottomSheet {...sheetProps} isTall={isLong}>
      {/* A row may call useConfirm, and iOS shows a second Modal only if it is nested in the first. */}
      <ConfirmProvider>
        {header}
        {isLong ? (
          <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({item, index}) => renderItem(item, index)}
            initialScrollIndex={initialIndex}
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          <View>
            {items.map((item, index) => (
              <View key={getKey(item)}>{renderItem(item, index)}</View>
            ))}
          </View>
        )}
        {footer}
      </ConfirmProvider>
    </BottomSheet>
  );
}
