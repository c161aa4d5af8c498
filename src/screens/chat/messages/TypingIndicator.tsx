import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Avatar, flexStyles, Row, Text, useFontScale} from '../../../components';
import {selectTypingUserIds} from '../../../core/chat/typingSlice';
import {useAppSelector, useMemberNames} from '../../../hooks';
import {typography} from '../../../theme';
import {TypingDots} from './TypingDots';

const AVATAR_SIZE = 32;
const MAX_NAMED_TYPISTS = 2;

/** scopeId is a parent message ID or a channel ID. */
export function TypingIndicator({scopeId}: {scopeId: string}) {
  const {t} = useTranslation();
  const {getShortName} = useMemberNames();
  const userIds = useAppSelector(state => selectTypingUserIds(state, scopeId), shallowEqual);
  const count = userIds.length;
  // The row keeps its height, so that typing does not move the messages.
  const minHeight = Math.max(AVATAR_SIZE, typography.caption.lineHeight * useFontScale());
  return (
    <Row style={[styles.row, {minHeight}]}>
      {count > 0 && (
        <>
          <Avatar userId={userIds[0]} size={AVATAR_SIZE} />
          <TypingDots />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={flexStyles.shrink}>
            {count > MAX_NAMED_TYPISTS
              ? t('chat.manyTyping', {count})
              : t('chat.typing', {count, names: userIds.map(getShortName).join(', ')})}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({row: {marginTop: 4, marginBottom: -6}});
