import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {Text, Touchable} from '../../components';
import {getFlashIntensity} from '../../domain/gigMode';
import {addTap, calculateTempo} from '../../domain/tapTempo';
import {createStyles, radii} from '../../theme';
import {StageFigure} from './StageFigure';

interface Beat {
  tempo: number | undefined;
  /** The time of one beat. Without it, the flash is off. */
  anchorMs: number | undefined;
}

interface TempoPulseProps {
  songTempo: number | undefined;
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows the tempo and flashes on each beat. Tapping sets the flash's tempo and phase, never the song's. */
export function TempoPulse({songTempo, isCompact, style}: TempoPulseProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const tapTimesMs = useRef<number[]>([]);
  const [{tempo, anchorMs}, setBeat] = useState<Beat>(() => ({
    tempo: songTempo,
    anchorMs: isMotionReduced ? undefined : Date.now(),
  }));

  function recordTap() {
    const nowMs = Date.now();
    tapTimesMs.current = addTap(tapTimesMs.current, nowMs);
    setBeat({tempo: calculateTempo(tapTimesMs.current) ?? tempo, anchorMs: nowMs});
  }

  return (
    <Touchable
      aria-label={tempo ? t('gig.tapTempo', {tempo}) : t('gig.tapTempoUnset')}
      onPressIn={recordTap}
      style={style}>
      <View style={styles.figures}>
        <StageFigure isCompact={isCompact}>{tempo ?? '–'}</StageFigure>
        <Text
          variant="overline"
          color={tempo === songTempo ? 'textMuted' : 'primary'}
          maxFontSizeMultiplier={1.2}>
          {t(tempo ? 'gig.bpm' : 'gig.tap')}
        </Text>
      </View>
      <View style={styles.ring}>
        {!!tempo && !!anchorMs && <FlashDot tempo={tempo} anchorMs={anchorMs} />}
      </View>
    </Touchable>
  );
}

function FlashDot({tempo, anchorMs}: {tempo: number; anchorMs: number}) {
  const styles = useStyles();
  const intensity = useSharedValue(1);
  useFrameCallback(() => intensity.set(getFlashIntensity(Date.now() - anchorMs, tempo)));
  const flashStyle = useAnimatedStyle(() => ({opacity: 0.2 + 0.8 * intensity.get()}));
  return <Animated.View testID="tempo-flash" style={[styles.dot, flashStyle]} />;
}

const useStyles = createStyles(({colors}) => ({
  figures: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
  ring: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  dot: {width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
