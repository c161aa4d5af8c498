import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Card, flexStyles, IconButton, Row, Text} from '../../../components';
import {useDateFormats, useMemberNames} from '../../../hooks';
import type {Message} from '../../../services/api';
import {LabelledDivider} from './LabelledDivider';
import {MessageAttachments, MessageText} from './MessageContent';
import {ReactionChips} from './Reactions';

/** The parent message of a thread. */
export function ThreadHeader({
  message,
  onOpenActions,
}: {
  message: Message;
  onOpenActions(message: Message): void;
}) {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useDateFormats();
  const {getFullName} = useMemberNames();
  const openActions = () => onOpenActions(message);
  return (
    <>
      <Card>
        <Row gap={12}>
          <Avatar userId={message.authorId} />
          <View style={flexStyles.fill}>
            <Text variant="subtitle" numberOfLines={2}>
              {getFullName(message.authorId)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDay(message.createdAt)}, {formatTime(message.createdAt)}
            </Text>
          </View>
          {!message.deleted && (
            <IconButton
              icon="dots-horizontal"
              color="textMuted"
              label={t('chat.messageOptions')}
              onPress={openActions}
            />
          )}
        </Row>
        <MessageText message={message} />
        <MessageAttachments message={message} onLongPress={openActions} />
        <ReactionChips message={message} />
      </Card>
      <LabelledDivider
        label={
          message.replyCount > 0
            ? t('chat.replyCount', {count: message.replyCount})
            : t('chat.noReplies')
        }
      />
    </>
  );
}
