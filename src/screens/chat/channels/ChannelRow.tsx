import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  CountBadge,
  flexStyles,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  useIsTextLarge,
} from '../../../components';
import {selectTypingUserIds} from '../../../core/chat/typingSlice';
import {selectUserId} from '../../../core/session/sessionSlice';
import {countUnread} from '../../../domain/chat/channelSummary';
import type {CachedChannel} from '../../../domain/chat/channelSummary';
import {useAppSelector, useMemberNames} from '../../../hooks';
import {useChatLabels} from '../useChatLabels';
import {useMuteToggle} from './useMuteToggle';

export const ChannelRow = memo(function ChannelRowContent({channel}: {channel: CachedChannel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const labels = useChatLabels();
  const {getShortNameOrYou} = useMemberNames();
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 2 : 1;
  const toggleMute = useMuteToggle(channel);
  const userId = useAppSelector(selectUserId);
  const hasTypist = useAppSelector(state => selectTypingUserIds(state, channel.id).length > 0);

  const {lastMessage, muted} = channel;
  const otherIds = labels.listOtherUserIds(channel);
  const unreadCount = countUnread(channel, userId);
  const isHighlighted = unreadCount > 0 && !muted;
  const title = channel.name || labels.getChannelTitle(channel);
  const time = lastMessage && labels.formatRecentTime(lastMessage.createdAt);
  const preview = getPreview();
  const previewColor = isHighlighted ? 'text' : 'textMuted';

  function getPreview() {
    if (!lastMessage) {
      return t('chat.noMessages');
    }
    const text = labels.getPreviewText(lastMessage);
    const isAuthorImplied = otherIds.length === 1 && lastMessage.authorId !== userId;
    return isAuthorImplied
      ? text
      : t('chat.preview', {name: getShortNameOrYou(lastMessage.authorId), text});
  }

  return (
    <Touchable
      aria-label={compact([
        title,
        unreadCount > 0 && t('chat.unreadCount', {count: unreadCount}),
        muted && t('chat.muted'),
        preview,
        time,
      ]).join(', ')}
      accessibilityActions={[{name: 'longpress', label: t(muted ? 'chat.unmute' : 'chat.mute')}]}
      onAccessibilityAction={toggleMute}
      onPress={() => navigation.navigate('Conversation', {channelId: channel.id})}
      onLongPress={toggleMute}
      style={styles.row}>
      {otherIds.length === 1 ? (
        <Avatar userId={otherIds[0]} />
      ) : (
        <IconTile
          icon={channel.kind === 'dm' ? 'account-multiple-outline' : 'pound'}
          tone={isHighlighted ? 'primary' : 'neutral'}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            variant="item"
            weight={isHighlighted ? 'semiBold' : 'medium'}
            color={muted ? 'textMuted' : 'text'}
            numberOfLines={lineCount}
            style={isTextLarge ? styles.wrappingTitle : flexStyles.fill}>
            {title}
          </Text>
          {time && (
            <Text variant="micro" color={isHighlighted ? 'primary' : 'textMuted'}>
              {time}
            </Text>
          )}
        </View>
        <Row style={styles.previewRow}>
          <Text
            variant="label"
            weight="regular"
            color={hasTypist ? 'primary' : previewColor}
            numberOfLines={lineCount}
            style={flexStyles.fill}>
            {hasTypist ? t('chat.typingPreview') : preview}
          </Text>
          {muted ? (
            <Icon name="bell-off-outline" size={18} color="textMuted" />
          ) : (
            <CountBadge count={unreadCount} />
          )}
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  // The time moves below a title that needs the whole width.
  wrappingTitle: {flexGrow: 1, flexShrink: 1},
  previewRow: {minHeight: 20},
});
