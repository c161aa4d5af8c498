import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radii, useTheme} from '../../theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {tones} from './tones';
import type {Tone} from './tones';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({count, style}: {count: number; style?: StyleProp<ViewStyle>}) {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, {backgroundColor: colors.primary}, style]}>
      <Text variant="micro" weight="semiBold" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusTag({label, tone = 'primary', icon}: StatusTagProps) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="micro" weight="semiBold" color={foreground} style={styles.tagLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.banner,
    flexShrink: 1,
  },
  tagLabel: {flexShrink: 1},
});
