import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {Text} from '../../../components';
import {AttachmentCard} from '../../../components/files';
import {parseMessageText} from '../../../domain/chat/messageText';
import type {TextSegment} from '../../../domain/chat/messageText';
import {showErrorToast, useMemberNames} from '../../../hooks';
import type {Message} from '../../../services/api';
import type {ColorName} from '../../../theme';
import {SharedCard} from './SharedCard';

interface MessageTextProps {
  message: Message;
  text?: ColorName;
  accent?: ColorName;
  muted?: ColorName;
}

/** The text with its links and mentions. It renders nothing for a message without text. */
export function MessageText({
  message,
  text = 'text',
  accent = 'primary',
  muted = 'textMuted',
}: MessageTextProps) {
  const {t} = useTranslation();
  const {getShortName} = useMemberNames();
  const segments = useMemo(() => parseMessageText(message.text.trim()), [message.text]);

  function renderSegment(segment: TextSegment, index: number) {
    switch (segment.type) {
      case 'text':
        return segment.text;
      case 'mention':
        return (
          <Text key={index} variant="message" weight="semiBold" color={accent}>
            @{getShortName(segment.userId)}
          </Text>
        );
      case 'link':
        return (
          <Text
            key={index}
            role="link"
            variant="message"
            color={accent}
            style={styles.link}
            onPress={() => Linking.openURL(segment.url).catch(showErrorToast)}>
            {segment.text}
          </Text>
        );
    }
  }

  if (message.deleted) {
    return <Text color="textMuted">{t('chat.deletedMessage')}</Text>;
  }
  return (
    segments.length > 0 && (
      <Text variant="message" color={text}>
        {segments.map(renderSegment)}
        {message.editedAt && (
          <Text variant="micro" weight="regular" color={muted}>{`  ${t('chat.edited')}`}</Text>
        )}
      </Text>
    )
  );
}

export function MessageAttachments({
  message,
  onLongPress,
}: {
  message: Message;
  onLongPress(): void;
}) {
  return (
    <>
      {message.card && <SharedCard card={message.card} onLongPress={onLongPress} />}
      {message.attachmentIds.map(fileId => (
        <AttachmentCard
          key={fileId}
          fileId={fileId}
          sentVersion={message.sequence}
          onLongPress={onLongPress}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
