import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components';
import {selectIsAdmin} from '../../../core/bands/bandSelectors';
import {deleteChannel} from '../../../core/chat/channelThunks';
import {
  showErrorToast,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useGoBack,
  useOnlineOnlyAction,
} from '../../../hooks';
import type {Channel} from '../../../services/api';
import {useChatLabels} from '../useChatLabels';
import {useMuteToggle} from './useMuteToggle';

interface ChannelActionsSheetProps {
  channel: Channel;
  isOpen: boolean;
  onClose(): void;
}

export function ChannelActionsSheet({channel, isOpen, onClose}: ChannelActionsSheetProps) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toggleMute = useMuteToggle(channel);
  const name = useChatLabels().getChannelTitle(channel);
  const canManage =
    useAppSelector(selectIsAdmin) && channel.kind === 'channel' && !channel.isDefault;
  const onlineOnly = useOnlineOnlyAction();

  async function confirmAndDelete() {
    if (
      await confirm({
        title: t('chat.deleteChannelTitle', {name}),
        text: t('chat.deleteChannelText'),
        confirmLabel: t('common.delete'),
      })
    ) {
      await dispatch(deleteChannel(channel)).then(goBack, showErrorToast);
    }
  }

  return (
    <ActionSheet
      title={name}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          label: t(channel.muted ? 'chat.unmute' : 'chat.mute'),
          icon: channel.muted ? 'bell-outline' : 'bell-off-outline',
          onPress: toggleMute,
          ...onlineOnly,
        },
        canManage && {
          label: t('chat.renameChannel'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ChannelEditor', {channelId: channel.id}),
          ...onlineOnly,
        },
        canManage && {
          label: t('chat.deleteChannel'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmAndDelete,
          ...onlineOnly,
        },
      ]}
    />
  );
}
