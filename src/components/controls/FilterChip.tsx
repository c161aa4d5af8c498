import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStyles, radii, sizes} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {Touchable} from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  isOnCard?: boolean;
}

export function FilterChip({label, isSelected, onPress, icon, isOnCard = false}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isOnCard && styles.chipOnCard, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls chips from edge to edge of a screen. */
export function ChipRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  chipOnCard: {backgroundColor: colors.surfaceVariant},
  selected: {backgroundColor: colors.primary},
  row: {flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -4},
  rowContent: {gap: 6, paddingHorizontal: sizes.screenMargin},
}));
