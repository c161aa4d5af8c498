import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  flexStyles,
  Icon,
  OutboxStatus,
  Row,
  Text,
  useIsTextLarge,
} from '../../../components';
import type {DisplayedMessage, MessageRow} from '../../../domain/chat/messageRows';
import {joinDetails} from '../../../domain/text';
import {useAppSelector, useDateFormats, useMemberNames} from '../../../hooks';
import type {Message} from '../../../services/api';
import {applyOpacity, createStyles} from '../../../theme';
import {LabelledDivider} from './LabelledDivider';
import {MessageBubble} from './MessageBubble';
import {ReactionChips} from './Reactions';

const AVATAR_SIZE = 32;

interface MessageRowViewProps extends MessageRow {
  isFocused: boolean;
  isOneToOne: boolean;
  onOpenActions(message: Message): void;
}

function QueuedStatus({messageId}: {messageId: string}) {
  const item = useAppSelector(state => state.outbox.items[messageId]);
  return item ? <OutboxStatus item={item} /> : null;
}

function SentStatus({
  message,
  readerCount,
  isOneToOne,
}: {
  message: DisplayedMessage;
  readerCount?: number;
  isOneToOne: boolean;
}) {
  const {t} = useTranslation();
  const {formatTime} = useDateFormats();
  const readText = isOneToOne ? t('chat.read') : t('chat.readBy', {count: readerCount ?? 0});
  return (
    <Row gap={4}>
      {readerCount !== undefined && (
        <Icon
          name={readerCount ? 'check-all' : 'check'}
          size={15}
          color={readerCount ? 'primary' : 'textMuted'}
        />
      )}
      <Text variant="micro" color="textMuted" style={flexStyles.shrink}>
        {joinDetails(
          formatTime(message.createdAt),
          readerCount !== undefined && (readerCount ? readText : t('chat.sent')),
        )}
      </Text>
    </Row>
  );
}

export const MessageRowView = memo(function MessageRowContent(props: MessageRowViewProps) {
  const {
    message,
    isOwn,
    startsDay,
    startsUnread,
    startsGroup,
    endsGroup,
    readerCount,
    isFocused,
    isOneToOne,
    onOpenActions,
  } = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDay, formatTime} = useDateFormats();
  const {getShortName} = useMemberNames();
  const isTextLarge = useIsTextLarge();
  const hasStatus = isOwn && (endsGroup || message.sendState === 'failed');

  return (
    <View>
      <View style={styles.dividers}>
        {(startsDay || startsUnread) && (
          <LabelledDivider
            isAccented={startsUnread}
            label={joinDetails(
              startsDay && formatDay(message.createdAt),
              startsUnread && t('chat.newMessages'),
            )}
          />
        )}
      </View>
      <View style={[styles.row, startsGroup && styles.groupStart, isFocused && styles.focused]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {startsGroup && <Avatar userId={message.authorId} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn, isTextLarge && styles.wideColumn]}>
          {!isOwn && startsGroup && (
            <Row gap={6} style={styles.byline}>
              <Text variant="caption" weight="semiBold" numberOfLines={1} style={flexStyles.shrink}>
                {getShortName(message.authorId)}
              </Text>
              <Text variant="micro" color="textMuted">
                {formatTime(message.createdAt)}
              </Text>
            </Row>
          )}
          <MessageBubble message={message} isOwn={isOwn} onOpenActions={onOpenActions} />
          <ReactionChips message={message} />
          {hasStatus &&
            (message.sendState ? (
              <QueuedStatus messageId={message.id} />
            ) : (
              <SentStatus message={message} readerCount={readerCount} isOneToOne={isOneToOne} />
            ))}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  dividers: {paddingHorizontal: 12},
  row: {flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 2},
  groupStart: {marginTop: 8},
  focused: {paddingVertical: 8, backgroundColor: applyOpacity(colors.primary, 0.12)},
  avatar: {width: AVATAR_SIZE},
  column: {flex: 1, alignItems: 'flex-start', gap: 3, paddingRight: 28},
  ownColumn: {alignItems: 'flex-end', paddingRight: 0, paddingLeft: 56},
  wideColumn: {paddingRight: 0, paddingLeft: 0},
  byline: {maxWidth: '100%', paddingHorizontal: 4},
}));
