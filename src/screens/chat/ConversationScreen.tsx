import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {selectChannel} from '../../core/chat/chatSelectors';
import {useAppSelector} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {ChannelActionsSheet} from './channels/ChannelActionsSheet';
import {MissingChannelScreen} from './channels/MissingChannelScreen';
import {MessagePane} from './messages/MessagePane';
import {useChatLabels} from './useChatLabels';

export function ConversationScreen({navigation, route}: ScreenProps<'Conversation'>) {
  const {t} = useTranslation();
  const {getChannelTitle} = useChatLabels();
  const {channelId, messageId} = route.params;
  const channel = useAppSelector(state => selectChannel(state, channelId));
  const memberCount = useAppSelector(selectActiveMembers).length;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!channel) {
    return <MissingChannelScreen channelId={channelId} />;
  }

  const header = (
    <ScreenHeader
      title={getChannelTitle(channel)}
      subtitle={
        channel.kind === 'dm'
          ? t('chat.directMessage')
          : t('chat.memberCount', {count: memberCount})
      }
      actions={[
        {
          icon: 'magnify',
          label: t('chat.search'),
          onPress: () => navigation.navigate('MessageSearch', {channelId}),
        },
        {icon: 'dots-vertical', label: t('common.moreOptions'), onPress: () => setIsMenuOpen(true)},
      ]}
    />
  );
  return (
    <>
      <MessagePane
        key={`${channelId}/${messageId}`}
        header={header}
        channel={channel}
        messageId={messageId}
      />
      <ChannelActionsSheet
        channel={channel}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
