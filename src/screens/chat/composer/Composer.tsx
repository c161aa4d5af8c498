import {throttle} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ActionBar, IconButton, Text} from '../../../components';
import {AttachmentTray, useFileUploads} from '../../../components/files';
import {sendTyping} from '../../../core/chat/messageThunks';
import {queueMessage} from '../../../core/chat/outboxMessages';
import {TYPING_INTERVAL_MS} from '../../../core/chat/typingSlice';
import type {RangeScope} from '../../../domain/chat/messageRange';
import {useAppDispatch} from '../../../hooks';
import {fieldLimits} from '../../../services/api';
import type {Channel, Message} from '../../../services/api';
import {SharedCard} from '../messages/SharedCard';
import {useChatLabels} from '../useChatLabels';
import {AttachSheet} from './AttachSheet';
import {MessageEditor} from './MessageEditor';
import {MessageInput} from './MessageInput';
import {useMentions} from './useMentions';
import {useMessageDraft} from './useMessageDraft';

interface ComposerProps {
  scope: RangeScope;
  channel: Channel;
  /** Replaces the input while it is set. The draft stays. */
  editedMessage: Message | undefined;
  onEditEnd(): void;
  onSend(): void;
}

export function Composer({scope, channel, editedMessage, onEditEnd, onSend}: ComposerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getChannelTitle} = useChatLabels();
  const {draft, updateDraft, resetDraft} = useMessageDraft(scope.parentId ?? scope.channelId);
  const {storedText, ...mentions} = useMentions(channel, draft.text, draft.pickedUserIds);
  const fileUploads = useFileUploads(
    {channelId: scope.channelId, parentId: scope.parentId},
    fieldLimits.SendMessageRequest.attachmentIds.maxItems,
  );
  const {attachmentIds, uploads} = fileUploads;
  const hasContent = !!storedText || !!draft.card || attachmentIds.length > 0;
  const [isAttachSheetOpen, setIsAttachSheetOpen] = useState(false);
  const announceTyping = useMemo(
    () => throttle(() => dispatch(sendTyping(scope)), TYPING_INTERVAL_MS, {trailing: false}),
    [dispatch, scope],
  );

  function changeText(text: string, pickedUserId?: string) {
    updateDraft({text, pickedUserIds: draft.pickedUserIds.concat(pickedUserId ?? [])});
    if (text) {
      announceTyping();
    }
  }

  function openAttachSheet() {
    Keyboard.dismiss();
    setIsAttachSheetOpen(true);
  }

  function sendDraft() {
    dispatch(queueMessage(scope, {text: storedText, card: draft.card, attachmentIds}));
    fileUploads.clearAttachments();
    resetDraft();
    announceTyping.cancel();
    onSend();
  }

  if (editedMessage) {
    return (
      <ActionBar>
        <MessageEditor
          key={editedMessage.id}
          channel={channel}
          message={editedMessage}
          onEnd={onEditEnd}
        />
      </ActionBar>
    );
  }
  if (channel.kind === 'dm' && mentions.mentionables.length === 0) {
    return (
      <ActionBar>
        <Text color="textMuted" align="center">
          {t('chat.nobodyLeft')}
        </Text>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {draft.card && (
        <SharedCard card={draft.card} onRemove={() => updateDraft({card: undefined})} />
      )}
      <AttachmentTray fileUploads={fileUploads} />
      <MessageInput
        {...mentions}
        label={t(scope.parentId ? 'chat.reply' : 'chat.message')}
        placeholder={
          scope.parentId
            ? t('chat.replyInThread')
            : t('chat.messagePlaceholder', {name: getChannelTitle(channel)})
        }
        text={draft.text}
        onChangeText={changeText}
        leading={
          <IconButton
            icon="plus"
            variant="neutral"
            label={t('chat.attach')}
            onPress={openAttachSheet}
          />
        }
        submitButton={{
          icon: 'arrow-up',
          label: t('chat.send'),
          isDisabled: !hasContent || uploads.length > 0,
          onPress: sendDraft,
        }}
      />
      <AttachSheet
        fileUploads={fileUploads}
        isOpen={isAttachSheetOpen}
        onClose={() => setIsAttachSheetOpen(false)}
        onPickCard={card => updateDraft({card})}
      />
    </ActionBar>
  );
}
