import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components';
import {selectChannel} from '../../../core/chat/chatSelectors';
import {itemRemoved, itemRetried} from '../../../core/outbox/outboxSlice';
import type {DisplayedMessage} from '../../../domain/chat/messageRows';
import {useAppDispatch, useAppSelector, useConfirm} from '../../../hooks';
import {MessageQuote} from '../messages/MessageQuote';
import {useCopyText} from '../useCopyText';

interface FailedMessageSheetProps {
  message: DisplayedMessage;
  isOpen: boolean;
  onClose(): void;
}

export function FailedMessageSheet({message, isOpen, onClose}: FailedMessageSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const hasChannel = useAppSelector(state => !!selectChannel(state, message.channelId));

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('common.deleteUnsentTitle'),
      text: t('chat.deleteFailedText'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      dispatch(itemRemoved(message.id));
    }
  }

  return (
    <ActionSheet
      title={t('common.notSent')}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        hasChannel && {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => dispatch(itemRetried(message.id)),
        },
        message.text !== '' && {
          label: t('chat.copyText'),
          icon: 'content-copy',
          onPress: () => copyText(message.text),
        },
        {
          label: t('chat.deleteMessage'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ]}>
      <MessageQuote message={message} />
    </ActionSheet>
  );
}
