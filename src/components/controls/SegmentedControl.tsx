import {View} from 'react-native';
import {createStyles, radii, sizes} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {useIsTextLarge} from '../display/useFontScale';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: {value: Value; label: string; icon?: IconName}[];
  value: Value | undefined;
  onChange(value: Value): void;
  isOnCard?: boolean;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnCard && styles.trackOnCard]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isTextLarge ? styles.contentWidth : styles.equalWidth]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={color}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  trackOnCard: {borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant},
  target: {minHeight: sizes.touchTarget, padding: 3},
  equalWidth: {flex: 1},
  contentWidth: {flexGrow: 1, flexShrink: 1},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
