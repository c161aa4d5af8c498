import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BandSummary} from '../../core/bands/bandSelectors';
import {selectUnreadCount} from '../../core/chat/chatSelectors';
import {selectActiveBandId} from '../../core/resources/resourceSelectors';
import {getInitials, joinDetails} from '../../domain/text';
import {useAppSelector} from '../../hooks';
import type {Band} from '../../services/api';
import {createStyles, shapes} from '../../theme';
import {getAvatarColors} from '../display/Avatar';
import {CountBadge} from '../display/Badges';
import {Gradient} from '../display/Gradient';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {ListRow} from '../layout/ListRow';

/** The active band has the theme's gradient; the others have a colour of their own. */
export function BandTile({band}: {band: Band}) {
  const styles = useStyles();
  const isActive = useAppSelector(selectActiveBandId) === band.id;
  const {background, text} = getAvatarColors(band.id);
  return (
    <View aria-hidden style={[styles.tile, !isActive && {backgroundColor: background}]}>
      {isActive && <Gradient />}
      <Text
        variant="subtitle"
        color="onGradient"
        allowFontScaling={false}
        style={!isActive && {color: text}}>
        {getInitials(band.name)}
      </Text>
    </View>
  );
}

export function BandRow({
  summary: {band, memberCount, isAdmin},
  onPress,
}: {
  summary: BandSummary;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const isActive = useAppSelector(selectActiveBandId) === band.id;
  const unreadCount = useAppSelector(state => selectUnreadCount(state, band.id));
  const details = [
    band.genre,
    memberCount > 0 && t('band.memberCount', {count: memberCount}),
    isAdmin && t('band.admin'),
  ];
  return (
    <ListRow
      title={band.name}
      subtitle={joinDetails(...details)}
      leading={<BandTile band={band} />}
      trailing={
        isActive ? <Icon name="check-circle" color="primary" /> : <CountBadge count={unreadCount} />
      }
      aria-selected={isActive}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(() => ({
  tile: {
    ...shapes.tile,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
