import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, flexStyles, Row, Text, Touchable, useFontScale} from '../../../components';
import {selectChannel} from '../../../core/chat/chatSelectors';
import {buildSearchExcerpt} from '../../../domain/chat/searchExcerpt';
import {joinDetails} from '../../../domain/text';
import {useAppSelector, useMemberNames} from '../../../hooks';
import type {Message} from '../../../services/api';
import {useChatLabels} from '../useChatLabels';

/** At normal text size. */
const EXCERPT_LINE_COUNT = 3;

export function SearchResultRow({message, query}: {message: Message; query: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const excerptLineCount = Math.ceil(EXCERPT_LINE_COUNT * useFontScale());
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
        <Text numberOfLines={excerptLineCount}>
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

const styles = StyleSheet.create({result: {flexDirection: 'row', gap: 12, paddingVertical: 12}});
