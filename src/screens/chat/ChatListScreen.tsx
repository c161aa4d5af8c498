import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  Button,
  Hero,
  HeroTitle,
  IconButton,
  ListScreen,
  TabHeader,
  Text,
} from '../../components';
import type {ListSection} from '../../components';
import {selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectChannels, selectUnreadCount} from '../../core/chat/chatSelectors';
import {selectFailedMessages} from '../../core/chat/outboxMessages';
import type {CachedChannel} from '../../domain/chat/channelSummary';
import type {DisplayedMessage} from '../../domain/chat/messageRows';
import {useAppSelector} from '../../hooks';
import {ChannelRow} from './channels/ChannelRow';
import {FailedMessageRow} from './channels/FailedMessageRow';
import {FailedMessageSheet} from './channels/FailedMessageSheet';

export function ChatListScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const channels = useAppSelector(selectChannels);
  const failedMessages = useAppSelector(selectFailedMessages);
  const unreadCount = useAppSelector(selectUnreadCount);
  const isAdmin = useAppSelector(selectIsAdmin);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [failedSheet, setFailedSheet] = useState<{message: DisplayedMessage; isOpen: boolean}>();
  const sections = useMemo(
    (): ListSection<CachedChannel | DisplayedMessage>[] => [
      {title: t('common.notSent'), items: failedMessages},
      {title: t('chat.channels'), items: channels.filter(channel => channel.kind === 'channel')},
      {title: t('chat.directMessages'), items: channels.filter(channel => channel.kind === 'dm')},
    ],
    [channels, failedMessages, t],
  );
  const startDirectMessage = () => navigation.navigate('NewDirectMessage');

  return (
    <>
      <ListScreen
        isRefreshable
        header={<TabHeader />}
        offlineText={t('chat.offlineText')}
        hero={
          <Hero>
            <HeroTitle
              title={t('chat.title')}
              detail={unreadCount > 0 ? t('chat.unreadCount', {count: unreadCount}) : undefined}>
              <IconButton
                icon="magnify"
                variant="translucent"
                label={t('chat.search')}
                onPress={() => navigation.navigate('MessageSearch', {})}
              />
              <IconButton
                icon="plus"
                variant="inverse"
                label={t('chat.new')}
                onPress={isAdmin ? () => setIsMenuOpen(true) : startDirectMessage}
              />
            </HeroTitle>
          </Hero>
        }
        sections={sections}
        renderItem={item =>
          'kind' in item ? (
            <ChannelRow channel={item} />
          ) : (
            <FailedMessageRow
              message={item}
              onPress={() => setFailedSheet({message: item, isOpen: true})}
            />
          )
        }
        listFooter={
          <>
            {!channels.some(channel => channel.kind === 'dm') && (
              <Button
                variant="tonal"
                icon="message-plus-outline"
                label={t('chat.newDirectMessage')}
                onPress={startDirectMessage}
              />
            )}
            <Text variant="caption" color="textMuted" align="center">
              {t('chat.muteTip')}
            </Text>
          </>
        }
      />
      <ActionSheet
        title={t('chat.new')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('chat.newChannel'),
            hint: t('chat.newChannelHint'),
            icon: 'pound',
            onPress: () => navigation.navigate('ChannelEditor', {}),
          },
          {
            label: t('chat.newDirectMessage'),
            hint: t('chat.newDirectMessageHint'),
            icon: 'message-outline',
            onPress: startDirectMessage,
          },
        ]}
      />
      {failedSheet && (
        <FailedMessageSheet
          {...failedSheet}
          onClose={() => setFailedSheet({...failedSheet, isOpen: false})}
        />
      )}
    </>
  );
}
