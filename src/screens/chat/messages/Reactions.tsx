import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flexStyles, Icon, IconButton, Row, Text, Touchable} from '../../../components';
import type {IconName} from '../../../components';
import {toggleReaction} from '../../../core/chat/messageThunks';
import {selectUserId} from '../../../core/session/sessionSlice';
import {showErrorToast, useAppDispatch, useAppSelector, useMemberNames} from '../../../hooks';
import type {Message, ReactionKind} from '../../../services/api';
import {radii, useTheme} from '../../../theme';

const reactionIcons: Record<ReactionKind, IconName> = {
  like: 'thumb-up',
  love: 'heart',
  fire: 'fire',
  laugh: 'emoticon-lol',
  celebrate: 'party-popper',
  sad: 'emoticon-sad',
};

function useReactions(message: Message) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const {getShortNameOrYou} = useMemberNames();
  const listUserIds = (kind: ReactionKind) =>
    message.reactions.find(reaction => reaction.kind === kind)?.userIds ?? [];
  const formatNames = (kind: ReactionKind) => listUserIds(kind).map(getShortNameOrYou).join(', ');
  return {
    formatNames,
    isChosen: (kind: ReactionKind) => listUserIds(kind).includes(userId),
    describeKind: (kind: ReactionKind) =>
      t('chat.reactionLabel', {
        reaction: t(`chat.reactions.${kind}`),
        names: formatNames(kind),
      }),
    toggleKind: (kind: ReactionKind) =>
      dispatch(toggleReaction(message, kind)).catch(showErrorToast),
  };
}

export function ReactionChips({message}: {message: Message}) {
  const {colors} = useTheme();
  const {isChosen, describeKind, toggleKind} = useReactions(message);
  return (
    message.reactions.length > 0 && (
      <Row isWrapping gap={4} style={styles.chips}>
        {message.reactions.map(({kind, userIds}) => (
          <Touchable
            key={kind}
            aria-label={describeKind(kind)}
            aria-selected={isChosen(kind)}
            hitSlop={{top: 8, bottom: 8}}
            onPress={() => toggleKind(kind)}
            style={[
              styles.chip,
              {backgroundColor: isChosen(kind) ? colors.primaryContainer : colors.surface},
            ]}>
            <Icon name={reactionIcons[kind]} size={15} color="primary" />
            <Text
              variant="caption"
              weight="semiBold"
              color={isChosen(kind) ? 'onPrimaryContainer' : 'text'}>
              {userIds.length}
            </Text>
          </Touchable>
        ))}
      </Row>
    )
  );
}

/** Every reaction as a button, and who has chosen each. */
export function ReactionPicker({
  message,
  isDisabled,
  onPick,
}: {
  message: Message;
  isDisabled: boolean;
  onPick(): void;
}) {
  const {t} = useTranslation();
  const {isChosen, describeKind, formatNames, toggleKind} = useReactions(message);
  return (
    <>
      <Row gap={0} style={styles.picker}>
        {(Object.keys(reactionIcons) as ReactionKind[]).map(kind => (
          <IconButton
            key={kind}
            icon={reactionIcons[kind]}
            variant={isChosen(kind) ? 'filled' : 'tonal'}
            label={t(`chat.reactions.${kind}`)}
            isDisabled={isDisabled}
            onPress={() => {
              toggleKind(kind);
              onPick();
            }}
          />
        ))}
      </Row>
      {message.reactions.length > 0 && (
        <View style={styles.reactors}>
          {message.reactions.map(({kind}) => (
            <Row key={kind} accessible aria-label={describeKind(kind)} gap={14}>
              <Icon name={reactionIcons[kind]} size={16} color="primary" />
              <Text variant="caption" color="textMuted" style={flexStyles.fill}>
                {formatNames(kind)}
              </Text>
            </Row>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {marginTop: 1},
  chip: {
    minHeight: 28,
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  picker: {justifyContent: 'space-between'},
  reactors: {gap: 4, paddingHorizontal: 12},
});
