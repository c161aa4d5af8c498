import {FlashList} from '@shopify/flash-list';
import type {FlashListRef, ListRenderItem, ViewToken} from '@shopify/flash-list';
import {max} from 'lodash';
import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button, flexStyles} from '../../../components';
import type {RangeScope} from '../../../domain/chat/messageRange';
import type {MessageRow} from '../../../domain/chat/messageRows';
import type {Message} from '../../../services/api';
import {radii, sizes} from '../../../theme';
import {MessageRowView} from './MessageRowView';
import {ThreadHeader} from './ThreadHeader';
import {TypingIndicator} from './TypingIndicator';
import type {MessageView} from './useMessageView';
import {usePageLoader} from './usePageLoader';
import type {PageLoader} from './usePageLoader';
import {useReadTracking} from './useReadTracking';

/** The share of the list's height within which a new message scrolls into view. */
const AUTOSCROLL_THRESHOLD = 0.25;
const HIDDEN_ROWS_FOR_JUMP_BUTTON = 3;
/** Keeps the first row to show clear of the header, with some context above it. */
const INITIAL_VIEW_OFFSET = -60;
const viewabilityConfig = {minimumViewTime: 150};

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  view: MessageView;
  scope: RangeScope;
  focusedId: string | undefined;
  isOneToOne: boolean;
  onOpenActions(message: Message): void;
  onJumpToLatest(): void;
  ref: Ref<MessageListHandle>;
}

/** Opens at anchorIndex. When that is -1, a channel opens at its end and a thread at its parent. */
function getInitialScrollProps(anchorIndex: number, rowCount: number, scope: RangeScope) {
  if (anchorIndex >= 0) {
    return {
      initialScrollIndex: anchorIndex,
      initialScrollIndexParams: {viewOffset: INITIAL_VIEW_OFFSET},
    };
  }
  // FlashList reads the index when it first has rows, which can be later than its first render.
  return scope.parentId ? {} : {initialScrollIndex: rowCount - 1};
}

function PageButton({loader, label}: {loader: PageLoader; label: string}) {
  const {t} = useTranslation();
  return (
    <Button
      variant="text"
      size="small"
      label={loader.isOffline ? t('chat.moreOffline') : label}
      isDisabled={loader.isOffline}
      isLoading={loader.isLoading}
      onPress={loader.requestPage}
    />
  );
}

export function MessageList({
  view,
  scope,
  focusedId,
  isOneToOne,
  onOpenActions,
  onJumpToLatest,
  ref,
}: MessageListProps) {
  const {t} = useTranslation();
  const {range, rows} = view;
  const {hasOlder = false, hasNewer = false, parent} = range ?? {};
  const list = useRef<FlashListRef<MessageRow>>(null);
  const listHeight = useRef(0);
  const olderLoader = usePageLoader(view.key, 'older', hasOlder);
  const newerLoader = usePageLoader(view.key, 'newer', hasNewer);
  const isMotionReduced = useReducedMotion();
  const [anchorIndex] = useState(() =>
    rows.findIndex(row => (focusedId ? row.message.id === focusedId : row.startsUnread)),
  );
  const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
  useReadTracking(rows, lastVisibleIndex);
  useImperativeHandle(ref, () => ({
    // The next frame includes the row of a message that was just queued.
    scrollToLatest: () => requestAnimationFrame(() => list.current?.scrollToEnd()),
  }));

  const trackVisibleRows = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<MessageRow>[]}) => {
      setLastVisibleIndex(max(viewableItems.map(token => token.index)) ?? -1);
    },
    [],
  );
  const renderRow: ListRenderItem<MessageRow> = useCallback(
    ({item}) => (
      <MessageRowView
        {...item}
        isFocused={item.message.id === focusedId}
        isOneToOne={isOneToOne}
        onOpenActions={onOpenActions}
      />
    ),
    [focusedId, isOneToOne, onOpenActions],
  );

  // FlashList keeps its offset when the keyboard or the composer takes space, which hides the last rows.
  function keepLatestVisible({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.height < listHeight.current && !hasNewer && lastVisibleIndex === rows.length - 1) {
      list.current?.scrollToEnd({animated: false});
    }
    listHeight.current = layout.height;
  }

  const isFarFromLatest =
    hasNewer ||
    (lastVisibleIndex >= 0 && rows.length - lastVisibleIndex > HIDDEN_ROWS_FOR_JUMP_BUTTON);
  return (
    <View style={flexStyles.fill} onLayout={keepLatestVisible}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.message.id}
        getItemType={row => (row.isOwn ? 'own' : 'other')}
        {...getInitialScrollProps(anchorIndex, rows.length, scope)}
        contentContainerStyle={scope.parentId ? undefined : styles.bottomAligned}
        maintainVisibleContentPosition={{
          animateAutoScrollToBottom: !isMotionReduced,
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={trackVisibleRows}
        onStartReached={olderLoader.requestPage}
        onStartReachedThreshold={1}
        onEndReached={newerLoader.requestPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            {parent && <ThreadHeader message={parent} onOpenActions={onOpenActions} />}
            {hasOlder && <PageButton loader={olderLoader} label={t('chat.showOlder')} />}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {hasNewer ? (
              <PageButton loader={newerLoader} label={t('chat.showNewer')} />
            ) : (
              <TypingIndicator scopeId={scope.parentId ?? scope.channelId} />
            )}
          </View>
        }
      />
      {isFarFromLatest && (
        <Button
          variant="outlined"
          size="small"
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          onPress={onJumpToLatest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // FlashList's startRenderingFromBottom ignores the footer. A short conversation would overflow
  // and scroll just after opening, which cancels a long press.
  bottomAligned: {flexGrow: 1, justifyContent: 'flex-end'},
  // The height includes the page button, so that nothing moves when the last page removes it.
  header: {
    minHeight: radii.header + 12 + sizes.touchTarget,
    paddingTop: radii.header + 12,
    paddingHorizontal: 12,
  },
  footer: {paddingBottom: radii.bar + 12, paddingHorizontal: 12},
  jumpButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: radii.bar + 12,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
