import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  EmptyState,
  ErrorState,
  flexStyles,
  ListScreen,
  Row,
  ScreenHeader,
  SearchField,
  Skeleton,
  Text,
  Touchable,
} from '../../components';
import {selectChannel} from '../../core/chat/chatSelectors';
import {buildSearchExcerpt} from '../../domain/chat/searchExcerpt';
import {joinDetails} from '../../domain/text';
import {useAppSelector, useMemberNames} from '../../hooks';
import {getErrorText} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import type {Message} from '../../services/api';
import {useChatLabels} from './useChatLabels';
import {useMessageSearch} from './useMessageSearch';

const MAX_QUERY_LENGTH = 100;

function SearchResultRow({message, query}: {message: Message; query: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const labels = useChatLabels();
  const {getShortNameOrYou} = useMemberNames();
  const {id: messageId, channelId, parentId, authorId} = message;
  const channel = useAppSelector(state => selectChannel(state, channelId));
  const openMessage = () =>
    parentId
      ? navigation.navigate('Thread', {channelId, parentId, messageId})
      : navigation.navigate('Conversation', {channelId, messageId});

  return (
    <Touchable onPress={openMessage} style={styles.result}>
      <Avatar userId={authorId} size={36} />
      <View style={flexStyles.fill}>
        <Row gap={6}>
          <Text variant="label" weight="semiBold" numberOfLines={1} style={flexStyles.shrink}>
            {getShortNameOrYou(authorId)}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={flexStyles.fill}>
            {joinDetails(
              channel && labels.getChannelTitle(channel),
              parentId && t('chat.inThread'),
            )}
          </Text>
          <Text variant="micro" color="textMuted">
            {labels.formatRecentTime(message.createdAt)}
          </Text>
        </Row>
        <Text numberOfLines={3}>
          {buildSearchExcerpt(labels.getPreviewText(message), query).map(
            ({text, isMatch}, index) =>
              isMatch ? (
                <Text key={index} weight="semiBold" color="primary">
                  {text}
                </Text>
              ) : (
                text
              ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

export function MessageSearchScreen({route}: ScreenProps<'MessageSearch'>) {
  const {t} = useTranslation();
  const {getChannelTitle} = useChatLabels();
  const {channelId} = route.params;
  const channel = useAppSelector(state => selectChannel(state, channelId ?? ''));
  const [typedText, setTypedText] = useState('');
  const query = typedText.trim();
  const search = useMessageSearch(query, channelId);
  const sections = useMemo(() => [{items: search.items}], [search.items]);

  function renderEmptyState() {
    if (!query) {
      return (
        <EmptyState
          icon="magnify"
          title={t('chat.searchIntroTitle')}
          text={t('chat.searchIntroText')}
        />
      );
    }
    if (search.query !== query) {
      return <Skeleton rowCounts={[4]} />;
    }
    return (
      !search.error && (
        <EmptyState
          icon="magnify"
          title={t('chat.noResultsTitle')}
          text={t('chat.noResultsText')}
          action={{label: t('chat.clearSearch'), variant: 'tonal', onPress: () => setTypedText('')}}
        />
      )
    );
  }

  return (
    <ListScreen
      header={
        <ScreenHeader title={t('chat.search')} subtitle={channel && getChannelTitle(channel)} />
      }
      offlineText={t('chat.searchOffline')}
      listHeader={
        <SearchField
          autoFocus
          placeholder={t('chat.search')}
          maxLength={MAX_QUERY_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
      sections={sections}
      renderItem={message => <SearchResultRow message={message} query={search.query} />}
      emptyState={renderEmptyState()}
      listFooter={
        !!search.error && (
          <ErrorState
            title={t('chat.searchErrorTitle')}
            text={getErrorText(search.error)}
            onRetry={search.retrySearch}
          />
        )
      }
      onEndReached={search.loadMore}
    />
  );
}

const styles = StyleSheet.create({result: {flexDirection: 'row', gap: 12, paddingVertical: 12}});
