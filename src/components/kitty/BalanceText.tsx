import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '..';
import {selectKittyBalance} from '../../core/kitty/kittySelectors';
import {formatAmountParts} from '../../domain/money';
import {useAppSelector, useMoneyFormats} from '../../hooks';

/** The kitty's balance with smaller decimals. */
export function BalanceText({isOnHero = false}: {isOnHero?: boolean}) {
  const {t} = useTranslation();
  const {currency, locale, formatMoney} = useMoneyFormats();
  const balanceMinor = useAppSelector(selectKittyBalance);
  const {wholeText, fractionText} = formatAmountParts(balanceMinor, currency, locale);
  const color = isOnHero ? 'onGradient' : 'text';
  return (
    <Text
      variant={isOnHero ? 'display' : 'headline'}
      color={color}
      aria-label={t('kitty.balanceLabel', {amount: formatMoney(balanceMinor)})}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}>
      {wholeText}
      <Text
        variant={isOnHero ? 'title' : 'label'}
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.fraction}>
        {fractionText}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({fraction: {letterSpacing: 0}});
