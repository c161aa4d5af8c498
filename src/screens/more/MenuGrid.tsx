import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, CountBadge, IconTile, Text, Touchable} from '../../components';
import {useMenuItems} from './useMenuItems';

/** Below this window width per unit of font scale, the longest title does not fit a third of the card. */
const THREE_COLUMN_MIN_WIDTH = 355;

export function MenuGrid() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useMenuItems();
  const {width, fontScale} = useWindowDimensions();
  const columnStyle = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? styles.third : styles.half;
  return (
    <Card style={styles.grid}>
      {items.map(({route, icon, title, summary, badgeCount = 0}) => (
        <Touchable
          key={route}
          aria-label={[title, summary, badgeCount > 0 && t('more.waiting', {count: badgeCount})]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate(route)}
          style={[styles.item, columnStyle]}>
          <View style={styles.tile}>
            <IconTile icon={icon} size={52} />
            <CountBadge count={badgeCount} style={styles.badge} />
          </View>
          <Text variant="label" align="center" maxFontSizeMultiplier={1.25}>
            {title}
          </Text>
          <Text
            variant="micro"
            weight="regular"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.25}>
            {summary}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: 4, paddingVertical: 10},
  item: {alignItems: 'center', paddingVertical: 14},
  third: {width: '33.33%'},
  half: {width: '50%'},
  tile: {marginBottom: 10},
  badge: {position: 'absolute', top: -6, right: -8},
});
