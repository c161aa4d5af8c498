import {useTranslation} from 'react-i18next';
import {IconTile, ListRow} from '../../../components';
import {selectChannel} from '../../../core/chat/chatSelectors';
import {useAppSelector} from '../../../hooks';
import type {Message} from '../../../services/api';
import {useChatLabels} from '../useChatLabels';

export function FailedMessageRow({message, onPress}: {message: Message; onPress(): void}) {
  const {t} = useTranslation();
  const {getChannelTitle, getPreviewText} = useChatLabels();
  const channel = useAppSelector(state => selectChannel(state, message.channelId));
  return (
    <ListRow
      title={getPreviewText(message)}
      subtitle={
        channel ? t('chat.failedTo', {name: getChannelTitle(channel)}) : t('chat.failedToDeleted')
      }
      leading={<IconTile icon="message-alert-outline" tone="danger" />}
      onPress={onPress}
    />
  );
}
