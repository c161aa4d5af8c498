import {createContext, useContext} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {createStyles, radii, sizes, useTheme} from '../../theme';
import {Gradient} from '../display/Gradient';
import {Text} from '../display/Text';
import {flexStyles, Row} from './Row';

const RING_RADII = [40, 56, 72, 88, 104, 120, 136, 152];
const RING_BOX_SIZE = 310;
const FADE_HEIGHT = 130;
const MAX_HEADLINE_LENGTH = 48;

/** The banners that a screen with a hero shows inside it. */
export const HeroBannerContext = createContext<ReactNode>(null);

interface HeroProps {
  children: ReactNode;
  /** Fades into the background behind the card that follows. */
  isFading?: boolean;
}

export function Hero({children, isFading = false}: HeroProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const banner = useContext(HeroBannerContext);
  return (
    <View style={[styles.hero, isFading ? styles.fading : styles.rounded]}>
      <Gradient />
      <View aria-hidden style={styles.rings}>
        <Svg width={RING_BOX_SIZE} height={RING_BOX_SIZE}>
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx={RING_BOX_SIZE / 2}
              cy={RING_BOX_SIZE / 2}
              r={radius}
              fill="none"
              stroke={colors.onGradient}
              strokeOpacity={0.08}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      {isFading && (
        <View style={styles.fade}>
          <Gradient isFade />
        </View>
      )}
      {banner}
      {children}
    </View>
  );
}

/** Long text gets smaller type, so that it leaves room for the content below. */
export function HeroHeading({text}: {text: string}) {
  return (
    <Text
      variant={text.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
      color="onGradient"
      role="heading"
      maxFontSizeMultiplier={1.5}
      style={flexStyles.shrink}>
      {text}
    </Text>
  );
}

interface HeroTitleProps {
  title: string;
  detail?: string;
  overline?: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function HeroTitle({title, detail, overline, children}: HeroTitleProps) {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.titleRow}>
      <View style={styles.titles}>
        {!!overline && (
          <Text variant="overline" color="onGradient">
            {overline}
          </Text>
        )}
        <Row isWrapping style={styles.baseline}>
          <HeroHeading text={title} />
          {!!detail && (
            <Text variant="label" color="onGradient">
              {detail}
            </Text>
          )}
        </Row>
      </View>
      {children}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  hero: {
    gap: 10,
    paddingTop: radii.header + 14,
    paddingBottom: 16,
    paddingHorizontal: sizes.screenMargin,
    overflow: 'hidden',
  },
  rounded: {borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero},
  fading: {paddingBottom: FADE_HEIGHT, marginBottom: -FADE_HEIGHT},
  fade: {position: 'absolute', left: 0, right: 0, bottom: -1, height: FADE_HEIGHT - sizes.cardGap},
  rings: {position: 'absolute', top: -110, right: -150, pointerEvents: 'none'},
  titleRow: {minHeight: sizes.touchTarget, alignContent: 'center'},
  titles: {flexGrow: 1, flexShrink: 1, gap: 4, paddingHorizontal: 4},
  baseline: {alignItems: 'baseline'},
}));
