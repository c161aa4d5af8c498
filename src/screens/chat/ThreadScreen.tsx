import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components';
import {selectChannel} from '../../core/chat/chatSelectors';
import {useAppSelector} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {MissingChannelScreen} from './channels/MissingChannelScreen';
import {MessagePane} from './messages/MessagePane';
import {useChatLabels} from './useChatLabels';

export function ThreadScreen({route}: ScreenProps<'Thread'>) {
  const {t} = useTranslation();
  const {getChannelTitle} = useChatLabels();
  const {channelId, parentId, messageId} = route.params;
  const channel = useAppSelector(state => selectChannel(state, channelId));
  if (!channel) {
    return <MissingChannelScreen channelId={channelId} parentId={parentId} />;
  }
  const header = <ScreenHeader title={t('chat.thread')} subtitle={getChannelTitle(channel)} />;
  return (
    <MessagePane
      key={`${parentId}/${messageId}`}
      header={header}
      channel={channel}
      parentId={parentId}
      messageId={messageId}
    />
  );
}
