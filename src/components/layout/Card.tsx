import {Children, Fragment, isValidElement} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {createStyles, getCardShadow, radii, shapes} from '../../theme';
import {Touchable} from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, onPress, accessibilityLabel, style}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. A list that can grow belongs in a ListScreen. */
export function RowCard({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a virtualized list. */
export function CardSegment({isFirst, isLast, hasDivider = true, children}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && hasDivider && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  card: {...shapes.card, ...getCardShadow(theme), backgroundColor: theme.colors.surface},
  padded: {padding: 16, gap: 8},
  rows: {paddingHorizontal: 16, paddingVertical: 4},
  divider: {height: 1, backgroundColor: theme.colors.outline, opacity: 0.7},
  segment: {paddingHorizontal: 16, backgroundColor: theme.colors.surface},
  firstSegment: {paddingTop: 4, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastSegment: {
    paddingBottom: 4,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: shapes.card.borderBottomRightRadius,
  },
}));
