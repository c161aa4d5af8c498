import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {flexStyles, IconTile, Row, Text, Touchable, useFontScale} from '../../components';
import type {IconName} from '../../components';
import {useDateFormats} from '../../hooks';
import type {TimelineItem, TimelineKind} from '../../services/api';
import {createStyles} from '../../theme';

const icons: Record<TimelineKind, IconName> = {
  joined: 'account-plus',
  gig_played: 'microphone-variant',
  song_added: 'music-note',
  poll_closed: 'poll',
  setlist_created: 'playlist-music',
};

export interface TimelineRowProps {
  item: TimelineItem;
  isLast: boolean;
}

interface TimelineEntryProps extends TimelineRowProps {
  caption: string;
  title: string | undefined;
  detail?: string;
  /** Whether the subject is gone. The entry then says so and opens nothing. */
  isRemoved: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function TimelineEntry({
  item,
  isLast,
  caption,
  title,
  detail,
  isRemoved,
  onPress,
  children,
}: TimelineEntryProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDay} = useDateFormats();
  const titleLineCount = Math.round(3 * Math.max(useFontScale(), 1));
  const presentTone = item.kind === 'gig_played' ? 'solid' : 'primary';
  const content = (
    <>
      <View style={styles.rail}>
        <IconTile icon={icons[item.kind]} tone={isRemoved ? 'neutral' : presentTone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <Row style={styles.captions}>
          <Text variant="caption" color="textMuted" style={flexStyles.fill}>
            {caption}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDay(item.createdAt)}
          </Text>
        </Row>
        {!!title && (
          <Text variant="item" numberOfLines={titleLineCount}>
            {title}
          </Text>
        )}
        {!isRemoved && !!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
        {isRemoved ? <Text color="textMuted">{t(`timeline.removed.${item.kind}`)}</Text> : children}
      </View>
    </>
  );
  return isRemoved ? (
    <View accessible style={styles.entry}>
      {content}
    </View>
  ) : (
    <Touchable onPress={onPress} style={styles.entry}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  entry: {flexDirection: 'row', gap: 12, paddingTop: 12},
  rail: {alignItems: 'center'},
  connector: {
    flex: 1,
    width: 2,
    marginTop: 4,
    marginBottom: -8,
    borderRadius: 1,
    backgroundColor: colors.outline,
  },
  captions: {alignItems: 'flex-start'},
  texts: {flex: 1, paddingBottom: 12},
}));
