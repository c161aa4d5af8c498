import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {IconButton, IconTile, ListRow} from '../../../components';
import {useAppSelector} from '../../../hooks';
import type {MessageCard} from '../../../services/api';
import {createStyles} from '../../../theme';
import {cardTypes, useCardDescriber} from './cardDescriptions';

interface SharedCardProps {
  card: MessageCard;
  onLongPress?(): void;
  /** Set in the composer. */
  onRemove?(): void;
}

/** A song, setlist, event or poll in a message. It shows the record as it is now. */
export function SharedCard({card, onLongPress, onRemove}: SharedCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const describeCard = useCardDescriber();
  const description = useAppSelector(state => describeCard(state, card), shallowEqual);
  const title = description?.title ?? t(`chat.cardTypes.${card.type}`);
  const canOpen = !!description && !onRemove;
  const openers = {
    song: () => navigation.navigate('Song', {songId: card.id}),
    setlist: () => navigation.navigate('Setlist', {setlistId: card.id}),
    event: () => navigation.navigate('EventDetail', {eventId: card.id}),
    poll: () => navigation.navigate('Poll', {pollId: card.id}),
  };

  return (
    <View style={styles.card}>
      <ListRow
        title={title}
        subtitle={description?.detail ?? t('chat.cardGone')}
        leading={
          <IconTile icon={cardTypes[card.type].icon} tone={description ? 'gradient' : 'neutral'} />
        }
        accessory={
          onRemove && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t('chat.removeCard', {title})}
              onPress={onRemove}
            />
          )
        }
        hasChevron={canOpen}
        onPress={canOpen ? openers[card.type] : undefined}
        onLongPress={onLongPress}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingHorizontal: 10, borderRadius: 14, backgroundColor: colors.background},
}));
