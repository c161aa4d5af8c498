import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme';
import {CardSegment} from './Card';
import {SectionHeader} from './ListRow';
import {flexStyles} from './Row';
import {ScreenFrame} from './ScreenFrame';
import {useScreenBody} from './useScreenBody';
import type {ScrollingScreenProps} from './useScreenBody';

export interface ListSection<Item> {
  title?: string;
  detail?: string;
  items: Item[];
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

type ListEntry<Item> =
  | {type: 'title'; key: string; title: string; detail?: string}
  | ({type: 'item'; key: string; item: Item} & RowPosition);

interface ListScreenProps<Item> extends ScrollingScreenProps {
  /** Memoize it. A section without items is left out. */
  sections: ListSection<Item>[];
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem(item: Item, position: RowPosition): ReactNode;
  /** rows: one card per section, with dividers. joined: the same without them. cards: each item draws its own. */
  layout?: 'rows' | 'joined' | 'cards';
  /** Content between the hero and the sections. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  emptyState?: ReactNode;
  onEndReached?(): void;
}

function flattenSections<Item extends {id: string}>(
  sections: ListSection<Item>[],
): ListEntry<Item>[] {
  return sections.flatMap(({title, detail, items}, sectionIndex): ListEntry<Item>[] => [
    ...(title && items.length > 0
      ? [{type: 'title' as const, key: `${sectionIndex}/${title}`, title, detail}]
      : []),
    ...items.map((item, index) => ({
      type: 'item' as const,
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/** A screen whose content is a virtualized list. */
export function ListScreen<Item extends {id: string}>({
  sections,
  renderItem,
  layout = 'rows',
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  ...props
}: ListScreenProps<Item>) {
  const {top, placeholder, paddingBottom, refreshControl} = useScreenBody(props);
  const entries = useMemo(() => flattenSections(sections), [sections]);

  function renderEntry({item: entry}: {item: ListEntry<Item>}) {
    if (entry.type === 'title') {
      return (
        <View style={styles.block}>
          <SectionHeader title={entry.title} detail={entry.detail} />
        </View>
      );
    }
    const content = renderItem(entry.item, entry);
    if (layout === 'cards') {
      return <View style={styles.block}>{content}</View>;
    }
    return (
      <View style={entry.isFirst ? styles.block : styles.row}>
        <CardSegment isFirst={entry.isFirst} isLast={entry.isLast} hasDivider={layout === 'rows'}>
          {content}
        </CardSegment>
      </View>
    );
  }

  return (
    <ScreenFrame {...props} hasHero={!!props.hero}>
      <FlashList
        data={placeholder ? [] : entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <>
            {top}
            {!placeholder && listHeader && <View style={styles.block}>{listHeader}</View>}
          </>
        }
        contentContainerStyle={flexStyles.grow}
        ListEmptyComponent={
          <View style={[styles.block, !!emptyState && !listFooter && flexStyles.grow]}>
            {placeholder ?? emptyState}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.block, {paddingBottom}]}>{!placeholder && listFooter}</View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  block: {gap: sizes.cardGap, paddingTop: sizes.cardGap, paddingHorizontal: sizes.screenMargin},
  row: {paddingHorizontal: sizes.screenMargin},
});
