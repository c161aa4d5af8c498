import {sumBy} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useFontScale} from '..';
import {selectKittyBalance} from '../../core/kitty/kittySelectors';
import {formatAmountParts} from '../../domain/money';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import {typography} from '../../theme';

/** Upper estimates of Poppins SemiBold's advance widths, in units of the font size. */
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 0.3;
const LINE_HEIGHT_RATIO = 1.22;
/** The balance is already large. */
const MAX_BALANCE_SCALE = 1.4;

function estimateRelativeWidth(text: string): number {
  return sumBy([...text], character =>
    /[.,’'\s]/.test(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH,
  );
}

/** The kitty's balance with smaller decimals, in the largest size at which it fits its container. */
export function BalanceText({isOnHero = false}: {isOnHero?: boolean}) {
  const {t} = useTranslation();
  const {currency, locale, formatMoney} = useMoneyFormats();
  const balanceMinor = useAppSelector(selectKittyBalance);
  const scale = Math.min(useFontScale(), MAX_BALANCE_SCALE);
  const [containerWidth, setContainerWidth] = useState<number>();
  const {wholeText, fractionText} = formatAmountParts(balanceMinor, currency, locale);
  const [wholeVariant, fractionVariant] = isOnHero
    ? (['display', 'title'] as const)
    : (['headline', 'label'] as const);
  const maxFontSize =
    (containerWidth || Infinity) / estimateRelativeWidth(wholeText + fractionText);
  const fontSize = Math.min(typography[wholeVariant].fontSize * scale, maxFontSize);
  const fractionFontSize = Math.min(typography[fractionVariant].fontSize * scale, maxFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const color = isOnHero ? 'onGradient' : 'text';
  return (
    <View onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={wholeVariant}
        color={color}
        aria-label={t('kitty.balanceLabel', {amount: formatMoney(balanceMinor)})}
        allowFontScaling={false}
        style={{fontSize, lineHeight}}>
        {wholeText}
        <Text
          variant={fractionVariant}
          color={color}
          allowFontScaling={false}
          style={[styles.fraction, {fontSize: fractionFontSize, lineHeight}]}>
          {fractionText}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({fraction: {letterSpacing: 0}});
