import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {LOGO_PATH} from '../display/Logo';

const lineStyle = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

/** A record sleeve with icon on its cover. */
export function SleeveIllustration({icon}: {icon: IconName}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={240} height={184} viewBox="0 0 240 184" {...lineStyle}>
        <Circle cx={120} cy={92} r={90} fill={colors.primaryContainer} />
        <Circle cx={158} cy={98} r={54} fill={colors.text} />
        <G stroke={colors.surface} opacity={0.3} strokeWidth={1.5}>
          <Circle cx={158} cy={98} r={44} />
          <Circle cx={158} cy={98} r={35} />
        </G>
        <Circle cx={158} cy={98} r={19} fill={colors.primary} />
        <Circle cx={158} cy={98} r={3.5} fill={colors.surface} />
        <G transform="rotate(-6 86 94)">
          <Path
            d="M48 32h72a16 16 0 0 1 16 16v102a4 4 0 0 1-4 4H48a16 16 0 0 1-16-16V48a16 16 0 0 1 16-16z"
            fill={colors.surface}
            stroke={colors.text}
            strokeWidth={2.5}
          />
          <Path d="M50 120h68M50 134h42" stroke={colors.outline} strokeWidth={6} />
        </G>
      </Svg>
      <View style={styles.coverIcon}>
        <Icon name={icon} size={60} color="primary" />
      </View>
    </View>
  );
}

export function StageIllustration() {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={280} height={190} viewBox="0 0 280 190" {...lineStyle}>
        <Circle cx={140} cy={96} r={90} fill={colors.primaryContainer} />
        <G stroke={colors.text} strokeWidth={2.5}>
          <Rect x={22} y={104} width={68} height={72} rx={10} fill={colors.surface} />
          <Path d="M22 122h68M46 104v-6h20v6" />
          <Circle cx={56} cy={149} r={16} fill={colors.primaryContainer} />
          <Circle cx={56} cy={149} r={4} fill={colors.text} />
          <Path d="M34 113h.1M43 113h.1M52 113h.1" strokeWidth={4} />
          <Rect
            x={112}
            y={66}
            width={32}
            height={22}
            rx={5}
            fill={colors.surface}
            transform="rotate(-9 128 77)"
          />
          <Rect
            x={154}
            y={66}
            width={32}
            height={22}
            rx={5}
            fill={colors.surface}
            transform="rotate(9 170 77)"
          />
          <Path d="M131 88l6 12M167 88l-6 12M122 164l-10 12M176 164l10 12" />
          <Circle cx={149} cy={135} r={41} fill={colors.surface} />
          <Circle cx={149} cy={135} r={32} fill={colors.primary} stroke="none" />
          <Path d="M230 72v90l-16 14M230 162l16 14M230 72l-8-10M8 177h264" />
          <Rect
            x={208}
            y={36}
            width={16}
            height={30}
            rx={8}
            fill={colors.primary}
            transform="rotate(-36 216 51)"
          />
        </G>
        <Path
          d={LOGO_PATH}
          fill={colors.onPrimary}
          fillRule="evenodd"
          transform="translate(121 106.8) scale(0.0545)"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  coverIcon: {position: 'absolute', left: 52, top: 46, transform: [{rotate: '-6deg'}]},
});
