import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Card,
  CountBadge,
  IconTile,
  ListRow,
  RowCard,
  Text,
  Touchable,
  useFontScale,
} from '../../components';
import {useMenuItems} from './useMenuItems';
import type {MenuItem} from './useMenuItems';

/** Below this window width per unit of font scale, the longest title does not fit a third of the card. */
const GRID_MIN_WIDTH = 355;

/** A grid of three columns, or a list where they do not fit. */
export function MoreMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useMenuItems();
  const widthPerScale = useWindowDimensions().width / useFontScale();
  const getControlProps = ({route, title, summary, badgeCount = 0}: MenuItem) => ({
    'aria-label': compact([
      title,
      summary,
      badgeCount > 0 && t('more.waiting', {count: badgeCount}),
    ]).join(', '),
    onPress: () => navigation.navigate(route),
  });

  if (widthPerScale < GRID_MIN_WIDTH) {
    return (
      <RowCard>
        {items.map(item => (
          <ListRow
            key={item.route}
            {...getControlProps(item)}
            title={item.title}
            subtitle={item.summary}
            leading={<IconTile icon={item.icon} />}
            trailing={<CountBadge count={item.badgeCount ?? 0} />}
            hasChevron
          />
        ))}
      </RowCard>
    );
  }
  return (
    <Card style={styles.grid}>
      {items.map(item => (
        <Touchable key={item.route} {...getControlProps(item)} style={styles.cell}>
          <View style={styles.tile}>
            <IconTile icon={item.icon} size={52} />
            <CountBadge count={item.badgeCount ?? 0} style={styles.badge} />
          </View>
          <Text variant="label" align="center">
            {item.title}
          </Text>
          <Text variant="micro" weight="regular" color="textMuted" align="center">
            {item.summary}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: 4, paddingVertical: 10},
  cell: {width: '33.33%', alignItems: 'center', paddingVertical: 14},
  tile: {marginBottom: 10},
  badge: {position: 'absolute', top: -6, right: -8},
});
