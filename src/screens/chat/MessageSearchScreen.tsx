import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  ListScreen,
  ScreenHeader,
  SearchField,
  Skeleton,
} from '../../components';
import {selectChannel} from '../../core/chat/chatSelectors';
import {useAppSelector} from '../../hooks';
import {getErrorText} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import {SearchResultRow} from './search/SearchResultRow';
import {useMessageSearch} from './search/useMessageSearch';
import {useChatLabels} from './useChatLabels';

const MAX_QUERY_LENGTH = 100;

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
