import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, EmptyState, Screen, ScreenHeader, Text} from '../../../components';
import {selectQueuedMessages} from '../../../core/chat/outboxMessages';
import {useAppSelector} from '../../../hooks';
import {useMessageDraft} from '../composer/useMessageDraft';
import {useCopyText} from '../useCopyText';

interface MissingChannelScreenProps {
  channelId: string;
  parentId?: string;
}

/** Replaces a screen whose channel is deleted, and keeps the text that the user had typed within reach. */
export function MissingChannelScreen({channelId, parentId}: MissingChannelScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const {draft} = useMessageDraft(parentId ?? channelId);
  const hasQueuedMessage = useAppSelector(state =>
    selectQueuedMessages(state).some(item => item.payload.channelId === channelId),
  );
  return (
    <Screen header={<ScreenHeader title={t('chat.title')} />}>
      <EmptyState
        icon="message-off-outline"
        title={t('chat.goneTitle')}
        text={t(hasQueuedMessage ? 'chat.goneWithUnsentText' : 'chat.goneText')}
        action={{variant: 'tonal', label: t('common.back'), onPress: navigation.goBack}}
      />
      {draft.text.trim() !== '' && (
        <Card>
          <Text variant="overline" color="textMuted" role="heading">
            {t('chat.yourDraft')}
          </Text>
          <Text numberOfLines={5}>{draft.text}</Text>
          <Button
            variant="neutral"
            size="small"
            icon="content-copy"
            label={t('chat.copyText')}
            onPress={() => copyText(draft.text)}
          />
        </Card>
      )}
    </Screen>
  );
}
