import {useTranslation} from 'react-i18next';
import {setChannelMute} from '../../../core/chat/channelThunks';
import {showErrorToast, showToast, useAppDispatch} from '../../../hooks';
import type {Channel} from '../../../services/api';
import {useChatLabels} from '../useChatLabels';

export function useMuteToggle(channel: Channel): () => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = useChatLabels().getChannelTitle(channel);
  return () =>
    dispatch(setChannelMute(channel, !channel.muted)).then(
      () => showToast(t(channel.muted ? 'chat.unmutedToast' : 'chat.mutedToast', {name})),
      showErrorToast,
    );
}
