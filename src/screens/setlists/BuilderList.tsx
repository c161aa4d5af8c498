import {useCallback, useImperativeHandle, useMemo, useRef} from 'react';
import type {ComponentRef, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type {RenderItemParams} from 'react-native-draggable-flatlist';
import {useReducedMotion} from 'react-native-reanimated';
import {CardSegment, flexStyles, SectionHeader} from '../../components';
import {findOpenedSet} from '../../domain/setlists';
import type {SetlistOutline, SetlistRow, SongSet} from '../../domain/setlists';
import {createStyles, radii, sizes} from '../../theme';
import {BuilderRow} from './BuilderRow';
import {formatSetDetail} from './setlistTexts';

/** Above the scroll view's own threshold, so that a swipe scrolls unless a row is lifted. */
const DRAG_ACTIVATION_DISTANCE = 12;

interface Entry {
  row: SetlistRow;
  isFirstOfSet: boolean;
  isLastOfSet: boolean;
  /** A heading is drawn below the preceding break, so that it stays behind when a song is dragged. */
  followingSet?: SongSet;
}

export interface BuilderListHandle {
  /** Scrolls to the end once the rows that are being appended have been laid out. */
  revealAppendedRows(): void;
}

interface BuilderListProps {
  ref: Ref<BuilderListHandle>;
  outline: SetlistOutline;
  header: ReactNode;
  emptyState: ReactNode;
  onRowPress(itemId: string): void;
  onMove(itemId: string, offset: number): void;
}

export function BuilderList({
  ref,
  outline,
  header,
  emptyState,
  onRowPress,
  onMove,
}: BuilderListProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const list = useRef<ComponentRef<typeof DraggableFlatList<Entry>>>(null);
  const shouldRevealEnd = useRef(false);
  useImperativeHandle(ref, () => ({
    revealAppendedRows() {
      shouldRevealEnd.current = true;
    },
  }));

  function handleContentSizeChange(_width: number, height: number) {
    if (shouldRevealEnd.current) {
      shouldRevealEnd.current = false;
      list.current?.scrollToOffset({offset: height, animated: !isMotionReduced});
    }
  }

  const entries = useMemo(
    () =>
      outline.rows.map((row, index, rows): Entry => ({
        row,
        isFirstOfSet: rows[index - 1]?.type !== 'song',
        isLastOfSet: rows[index + 1]?.type !== 'song',
        followingSet: findOpenedSet(outline, rows[index + 1]),
      })),
    [outline],
  );

  const renderEntry = useCallback(
    ({
      item: {row, isFirstOfSet, isLastOfSet, followingSet},
      drag,
      isActive,
    }: RenderItemParams<Entry>) => {
      const content = (
        <BuilderRow
          row={row}
          isDragged={isActive}
          onDragStart={drag}
          onPress={() => onRowPress(row.item.id)}
          onMove={offset => onMove(row.item.id, offset)}
        />
      );
      // The lifted look is a sibling, because remounting the row would end the touch that drags it.
      const liftedSurface = isActive && <View style={styles.lifted} />;
      return (
        <View style={styles.cell}>
          {row.type === 'song' ? (
            <CardSegment isFirst={isFirstOfSet} isLast={isLastOfSet}>
              {liftedSurface}
              {content}
            </CardSegment>
          ) : (
            <View style={styles.breakRow}>
              {liftedSurface}
              {content}
            </View>
          )}
          <View style={isActive && styles.hidden}>
            <SetHeading songSet={followingSet} />
          </View>
        </View>
      );
    },
    [onMove, onRowPress, styles],
  );

  return (
    <DraggableFlatList
      ref={list}
      data={entries}
      onContentSizeChange={handleContentSizeChange}
      keyExtractor={entry => entry.row.item.id}
      renderItem={renderEntry}
      renderPlaceholder={() => <View testID="drop-placeholder" style={styles.placeholder} />}
      onDragEnd={({from, to}) => from !== to && onMove(entries[from].row.item.id, to - from)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      initialNumToRender={14}
      containerStyle={flexStyles.fill}
      style={flexStyles.fill}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View style={[styles.cell, styles.firstHeading]}>
            <SetHeading songSet={findOpenedSet(outline, outline.rows[0])} />
          </View>
        </>
      }
      ListEmptyComponent={<View style={[styles.cell, flexStyles.grow]}>{emptyState}</View>}
    />
  );
}

function SetHeading({songSet}: {songSet: SongSet | undefined}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    songSet && (
      <View style={styles.heading}>
        <SectionHeader
          title={t('setlists.set', {number: songSet.setNumber})}
          detail={formatSetDetail(songSet)}
        />
      </View>
    )
  );
}

const useStyles = createStyles(({colors}) => ({
  content: {flexGrow: 1, paddingBottom: radii.bar + 20},
  cell: {paddingHorizontal: sizes.screenMargin},
  firstHeading: {paddingTop: sizes.cardGap},
  heading: {paddingBottom: sizes.cardGap},
  hidden: {opacity: 0},
  breakRow: {
    marginVertical: sizes.cardGap,
    paddingHorizontal: 15,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  lifted: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: -6,
    right: -6,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: '0 12px 28px rgba(0, 0, 0, 0.24)',
  },
  placeholder: {
    flex: 1,
    marginVertical: 3,
    marginHorizontal: sizes.screenMargin + 6,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
