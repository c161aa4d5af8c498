import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Hero, Row, Text, useFontScale} from '../../components';
import {BalanceText} from '../../components/kitty/BalanceText';
import {selectKittyBalance} from '../../core/kitty/kittySelectors';
import {useAppSelector, useMoneyFormats} from '../../hooks';

/** A longer balance, at normal text size, takes the hero's width and moves the button below it. */
const MAX_INLINE_BALANCE_LENGTH = 13;

export function BalanceHero({onAdd}: {onAdd(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormats();
  const balanceText = formatMoney(useAppSelector(selectKittyBalance));
  const isStacked = balanceText.length * useFontScale() > MAX_INLINE_BALANCE_LENGTH;
  return (
    <Hero>
      <Row isWrapping gap={10}>
        <View style={[styles.balance, isStacked && styles.stacked]}>
          <Text variant="overline" color="onGradient">
            {t('kitty.balance')}
          </Text>
          <BalanceText isOnHero />
          <Text variant="caption" color="onGradient">
            {t('kitty.balanceHint')}
          </Text>
        </View>
        <Button
          variant="inverse"
          size="small"
          icon="plus"
          label={t('common.add')}
          onPress={onAdd}
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  balance: {flexGrow: 1, flexShrink: 1, flexBasis: 150, padding: 4},
  stacked: {flexBasis: '100%'},
});
