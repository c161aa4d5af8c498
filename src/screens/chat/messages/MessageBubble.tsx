import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AvatarStack, flexStyles, Text, Touchable, useFontScale} from '../../../components';
import type {DisplayedMessage} from '../../../domain/chat/messageRows';
import {useMemberNames} from '../../../hooks';
import type {Message} from '../../../services/api';
import {createStyles, useTheme} from '../../../theme';
import type {ColorName} from '../../../theme';
import {useChatLabels} from '../useChatLabels';
import {MessageAttachments, MessageText} from './MessageContent';

/** The width of a bubble with a card or an attachment, at normal text size. */
const WIDE_BUBBLE_WIDTH = 288;

const bubbleColors = {
  other: {background: 'surface', text: 'text', accent: 'primary', muted: 'textMuted'},
  own: {background: 'primary', text: 'onPrimary', accent: 'onPrimary', muted: 'onPrimary'},
  pending: {
    background: 'primaryContainer',
    text: 'onPrimaryContainer',
    accent: 'onPrimaryContainer',
    muted: 'onPrimaryContainer',
  },
  failed: {background: 'dangerContainer', text: 'text', accent: 'text', muted: 'text'},
} satisfies Record<string, Record<string, ColorName>>;

interface MessageBubbleProps {
  message: DisplayedMessage;
  isOwn: boolean;
  onOpenActions(message: Message): void;
}

export function MessageBubble({message, isOwn, onOpenActions}: MessageBubbleProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const labels = useChatLabels();
  const {getShortNameOrYou} = useMemberNames();
  const fontScale = useFontScale();
  const palette = bubbleColors[message.sendState ?? (isOwn && !message.deleted ? 'own' : 'other')];
  const hasText = message.deleted || message.text.trim() !== '';
  const hasAttachments = !!message.card || message.attachmentIds.length > 0;

  const openActions = () => !message.deleted && onOpenActions(message);
  const openThread = () =>
    navigation.navigate('Thread', {channelId: message.channelId, parentId: message.id});
  const hasThread = !message.parentId && !message.sendState;

  return (
    // The bubble is not one accessible element, so that screen readers reach the links and cards in it.
    <Touchable
      role="none"
      accessible={false}
      hitSlop={{top: 4, bottom: 4}}
      onPress={hasThread ? openThread : openActions}
      onLongPress={openActions}
      style={[
        styles.bubble,
        isOwn ? styles.ownCorner : styles.otherCorner,
        hasAttachments && {width: WIDE_BUBBLE_WIDTH * Math.max(fontScale, 1)},
        message.sendState === 'failed' && styles.failed,
        {backgroundColor: colors[palette.background]},
      ]}>
      {hasText && (
        <View
          accessible
          aria-label={t('chat.preview', {
            name: getShortNameOrYou(message.authorId),
            text: labels.getPreviewText(message),
          })}
          accessibilityActions={[{name: 'longpress', label: t('chat.messageOptions')}]}
          onAccessibilityAction={openActions}
          style={styles.text}>
          <MessageText message={message} {...palette} />
        </View>
      )}
      <MessageAttachments message={message} onLongPress={openActions} />
      {message.lastReplyAt && (
        <Touchable
          hitSlop={6}
          aria-label={t('chat.replyCount', {count: message.replyCount})}
          onPress={openThread}
          onLongPress={openActions}
          style={styles.threadSummary}>
          <AvatarStack
            userIds={message.replyAuthorIds}
            maxCount={3}
            ringColor={palette.background}
          />
          <Text variant="label" weight="semiBold" color={palette.accent} style={styles.replyCount}>
            {t('chat.replyCount', {count: message.replyCount})}
          </Text>
          <Text variant="micro" color={palette.muted} style={flexStyles.shrink}>
            {t('chat.lastReply', {time: labels.formatRecentTime(message.lastReplyAt)})}
          </Text>
        </Touchable>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  bubble: {
    maxWidth: '100%',
    minWidth: 44,
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 7,
    borderRadius: 20,
  },
  ownCorner: {borderBottomRightRadius: 6},
  otherCorner: {borderTopLeftRadius: 6},
  failed: {borderWidth: 1, borderColor: colors.danger},
  text: {paddingHorizontal: 7},
  threadSummary: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 5,
  },
  replyCount: {flexGrow: 1},
}));
