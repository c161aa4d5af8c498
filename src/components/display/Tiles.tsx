import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {shapes, useTheme} from '../../theme';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {tones} from './tones';
import type {Tone} from './tones';

interface TileProps {
  tone?: Tone | 'gradient';
  size?: number;
}

export function Tile({tone = 'primary', size = 40, children}: TileProps & {children: ReactNode}) {
  const {colors} = useTheme();
  const backgroundColor = tone === 'gradient' ? undefined : colors[tones[tone].background];
  return (
    <View style={[styles.tile, {minWidth: size, minHeight: size, backgroundColor}]}>
      {tone === 'gradient' && <Gradient />}
      {children}
    </View>
  );
}

export function IconTile({icon, tone = 'primary', size = 40}: TileProps & {icon: IconName}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon
        name={icon}
        size={size * 0.54}
        color={tone === 'gradient' ? 'onGradient' : tones[tone].foreground}
      />
    </Tile>
  );
}

interface DateTileProps {
  /** The weekday or the month. */
  label: string;
  day: string;
  tone?: Tone;
}

export function DateTile({label, day, tone = 'neutral'}: DateTileProps) {
  const color = tones[tone].foreground;
  return (
    <Tile tone={tone} size={44}>
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.3} style={styles.dateLabel}>
        {label}
      </Text>
      <Text variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {day}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {...shapes.tile, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  dateLabel: {marginTop: 6, marginBottom: -2},
});
