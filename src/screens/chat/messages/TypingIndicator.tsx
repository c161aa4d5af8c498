import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Avatar, flexStyles, Row, Text} from '../../../components';
import {selectTypingUserIds} from '../../../core/chat/typingSlice';
import {useAppSelector, useMemberNames} from '../../../hooks';
import {createStyles, radii} from '../../../theme';

const DOT_OPACITIES = [1, 0.6, 0.3];

/** scopeId is a parent message ID or a channel ID. */
export function TypingIndicator({scopeId}: {scopeId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getShortName} = useMemberNames();
  const userIds = useAppSelector(state => selectTypingUserIds(state, scopeId), shallowEqual);
  // The row keeps its height, so that typing does not move the messages.
  return (
    <Row style={styles.row}>
      {userIds.length > 0 && (
        <>
          <Avatar userId={userIds[0]} size={32} />
          <Row gap={4} style={styles.bubble}>
            {DOT_OPACITIES.map(opacity => (
              <View key={opacity} style={[styles.dot, {opacity}]} />
            ))}
          </Row>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={flexStyles.shrink}>
            {t('chat.typing', {count: userIds.length, names: userIds.map(getShortName).join(', ')})}
          </Text>
        </>
      )}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {minHeight: 32, marginTop: 4, marginBottom: -6},
  bubble: {
    height: 32,
    paddingHorizontal: 14,
    borderRadius: 16,
    borderTopLeftRadius: 6,
    backgroundColor: colors.surface,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textMuted},
}));
