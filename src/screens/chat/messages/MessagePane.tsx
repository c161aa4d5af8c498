import {useCallback, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState, ErrorState, flexStyles, ScreenFrame, Skeleton} from '../../../components';
import {getErrorText} from '../../../locales/i18n';
import type {Channel, Message} from '../../../services/api';
import {radii, sizes} from '../../../theme';
import {Composer} from '../composer/Composer';
import {useChatLabels} from '../useChatLabels';
import {MessageActionsSheet} from './MessageActionsSheet';
import {MessageList} from './MessageList';
import type {MessageListHandle} from './MessageList';
import {TypingIndicator} from './TypingIndicator';
import {useMessageView} from './useMessageView';

interface MessagePaneProps {
  header: ReactNode;
  channel: Channel;
  /** Shows the thread of this message instead of the channel. */
  parentId?: string;
  /** The message to open at and highlight. */
  messageId?: string;
}

/** The messages of a channel or a thread, with the composer. */
export function MessagePane({header, channel, parentId, messageId}: MessagePaneProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {getChannelTitle} = useChatLabels();
  const {bandId, id: channelId} = channel;
  const scope = useMemo(() => ({bandId, channelId, parentId}), [bandId, channelId, parentId]);
  const [focusedId, setFocusedId] = useState(messageId);
  const view = useMessageView(scope, focusedId);
  const list = useRef<MessageListHandle>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedMessage, setEditedMessage] = useState<Message>();

  const openActions = useCallback((message: Message) => {
    Keyboard.dismiss();
    setSelectedMessage(message);
    setIsSheetOpen(true);
  }, []);
  const showLatest = () =>
    view.range?.hasNewer ? setFocusedId(undefined) : list.current?.scrollToLatest();

  function renderPlaceholder() {
    if (view.error) {
      return (
        <ErrorState
          title={t('chat.loadErrorTitle')}
          text={getErrorText(view.error)}
          onRetry={view.loadView}
        />
      );
    }
    if (!view.range) {
      return <Skeleton />;
    }
    const text =
      channel.kind === 'dm'
        ? t('chat.emptyDirectText')
        : t('chat.emptyChannelText', {name: getChannelTitle(channel)});
    return (
      <EmptyState icon="message-text-outline" title={t('chat.emptyChannelTitle')} text={text} />
    );
  }

  const hasContent = view.range
    ? view.rows.length > 0 || view.range.hasOlder || !!parentId
    : !!view.error && view.rows.length > 0;
  return (
    // The keyboard covers the composer's padding for the home bar.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(insets.bottom - 12, 0)}
      style={flexStyles.fill}>
      <ScreenFrame
        header={header}
        offlineText={t('chat.offlineText')}
        footer={
          <Composer
            scope={scope}
            channel={channel}
            editedMessage={editedMessage}
            onEditEnd={() => setEditedMessage(undefined)}
            onSend={showLatest}
          />
        }>
        {hasContent ? (
          <MessageList
            key={view.key}
            ref={list}
            view={view}
            scope={scope}
            focusedId={focusedId}
            isOneToOne={channel.memberIds.length === 2}
            onOpenActions={openActions}
            onJumpToLatest={showLatest}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}>
            {renderPlaceholder()}
            <TypingIndicator scopeId={parentId ?? channelId} />
          </ScrollView>
        )}
      </ScreenFrame>
      {selectedMessage && (
        <MessageActionsSheet
          message={selectedMessage}
          channel={channel}
          isInThread={!!parentId}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onEdit={setEditedMessage}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: radii.bar + sizes.cardGap,
  },
});
