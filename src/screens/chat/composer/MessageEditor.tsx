import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Text} from '../../../components';
import {editMessage} from '../../../core/chat/messageThunks';
import {decodeMentions, parseMessageText} from '../../../domain/chat/messageText';
import {
  useAction,
  useAppDispatch,
  useConfirmDiscard,
  useMemberNames,
  useUnsavedChangesGuard,
} from '../../../hooks';
import type {Channel, Message} from '../../../services/api';
import {MessageInput} from './MessageInput';
import {useMentions} from './useMentions';

interface MessageEditorProps {
  channel: Channel;
  message: Message;
  onEnd(): void;
}

export function MessageEditor({channel, message, onEnd}: MessageEditorProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const {runAction, isRunning} = useAction();
  const initialText = decodeMentions(message.text, useMemberNames().getFullName);
  const [text, setText] = useState(initialText);
  const [pickedUserIds, setPickedUserIds] = useState(() =>
    parseMessageText(message.text).flatMap(segment =>
      segment.type === 'mention' ? [segment.userId] : [],
    ),
  );
  const {storedText, ...mentions} = useMentions(channel, text, pickedUserIds);
  const hasChanges = text !== initialText;
  useUnsavedChangesGuard(hasChanges);

  async function cancelEdit() {
    const canDiscard = !hasChanges || (await confirmDiscard());
    if (canDiscard) {
      onEnd();
    }
  }

  async function saveEdit() {
    await dispatch(editMessage(message, storedText));
    onEnd();
  }

  return (
    <>
      <Text variant="label" color="primary" align="center">
        {t('chat.editMessage')}
      </Text>
      <MessageInput
        {...mentions}
        autoFocus
        label={t('chat.editMessage')}
        text={text}
        onChangeText={(changedText, pickedUserId) => {
          setText(changedText);
          setPickedUserIds(pickedUserIds.concat(pickedUserId ?? []));
        }}
        leading={
          <IconButton
            icon="close"
            variant="neutral"
            label={t('chat.cancelEdit')}
            onPress={cancelEdit}
          />
        }
        submitButton={{
          icon: 'check',
          label: t('chat.saveEdit'),
          isLoading: isRunning,
          isDisabled: !storedText && !message.card && message.attachmentIds.length === 0,
          onPress: () => runAction(saveEdit),
        }}
      />
    </>
  );
}
