import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components';
import {selectIsAdmin} from '../../../core/bands/bandSelectors';
import {deleteMessage} from '../../../core/chat/messageThunks';
import {selectUserId} from '../../../core/session/sessionSlice';
import type {DisplayedMessage} from '../../../domain/chat/messageRows';
import {
  showErrorToast,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useDateFormats,
  useMemberNames,
  useOnlineOnlyAction,
} from '../../../hooks';
import type {Channel, Message} from '../../../services/api';
import {useCopyText} from '../useCopyText';
import {MessageQuote} from './MessageQuote';
import {ReactionPicker} from './Reactions';

interface MessageActionsSheetProps {
  message: DisplayedMessage;
  channel: Channel;
  isInThread: boolean;
  isOpen: boolean;
  onClose(): void;
  onEdit(message: Message): void;
}

export function MessageActionsSheet({
  message,
  channel,
  isInThread,
  isOpen,
  onClose,
  onEdit,
}: MessageActionsSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const {formatTime} = useDateFormats();
  const {getShortNameOrYou} = useMemberNames();
  const isOwn = useAppSelector(selectUserId) === message.authorId;
  const isModerator = useAppSelector(selectIsAdmin) && channel.kind === 'channel';

  const onlineOnly = useOnlineOnlyAction();
  const isStored = !message.sendState;

  async function confirmAndDelete() {
    if (
      await confirm({
        title: t('chat.deleteMessageTitle'),
        text: t('chat.deleteMessageText'),
        confirmLabel: t('common.delete'),
      })
    ) {
      await dispatch(deleteMessage(message)).catch(showErrorToast);
    }
  }

  return (
    <ActionSheet
      title={`${getShortNameOrYou(message.authorId)} · ${formatTime(message.createdAt)}`}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        isStored &&
          !isInThread && {
            label: t('chat.replyInThread'),
            icon: 'reply-outline',
            onPress: () =>
              navigation.navigate('Thread', {channelId: channel.id, parentId: message.id}),
          },
        message.text !== '' && {
          label: t('chat.copyText'),
          icon: 'content-copy',
          onPress: () => copyText(message.text),
        },
        isStored &&
          isOwn && {
            label: t('chat.editMessage'),
            icon: 'pencil-outline',
            onPress: () => onEdit(message),
            ...onlineOnly,
          },
        isStored &&
          (isOwn || isModerator) && {
            label: t('chat.deleteMessage'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmAndDelete,
            ...onlineOnly,
          },
      ]}>
      <MessageQuote message={message} />
      {isStored && (
        <ReactionPicker message={message} isDisabled={onlineOnly.isDisabled} onPick={onClose} />
      )}
    </ActionSheet>
  );
}
