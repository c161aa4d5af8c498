import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {flexStyles, useFontScale} from '../../components';
import {selectKittyBalance} from '../../core/kitty/kittySelectors';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import {sizes} from '../../theme';
import {KittyCard} from './KittyCard';
import {StreakCard} from './StreakCard';

/** Two columns need this window width per unit of font scale, and a balance of at most this length. */
const TWO_COLUMN_MIN_WIDTH = 340;
const TWO_COLUMN_MAX_BALANCE_LENGTH = 10;

/** The streak and the kitty, side by side where their figures fit. */
export function FigureCards() {
  const {formatMoney} = useMoneyFormats();
  const balanceText = formatMoney(useAppSelector(selectKittyBalance));
  const widthPerScale = useWindowDimensions().width / useFontScale();
  const hasTwoColumns =
    widthPerScale >= TWO_COLUMN_MIN_WIDTH && balanceText.length <= TWO_COLUMN_MAX_BALANCE_LENGTH;
  const cardStyle = [styles.card, hasTwoColumns && flexStyles.fill];
  return (
    <View style={[styles.cards, hasTwoColumns && styles.columns]}>
      <StreakCard style={cardStyle} />
      <KittyCard style={cardStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: sizes.cardGap},
  columns: {flexDirection: 'row'},
  card: {gap: 4},
});
