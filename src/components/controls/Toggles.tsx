import {Switch as NativeSwitch, View} from 'react-native';
import {createStyles, radii, sizes, useTheme} from '../../theme';
import {Icon} from '../display/Icon';
import {Touchable} from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The mark alone, for a row that is itself the checkbox or the radio button. */
export function CheckMark({isChecked, isRound = false}: {isChecked: boolean; isRound?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} color="onPrimary" />}
    </View>
  );
}

export function Checkbox({label, value, onChange, isDisabled}: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <CheckMark isChecked={value} />
    </Touchable>
  );
}

export function Switch({label, value, onChange, isDisabled}: ToggleProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <NativeSwitch
      // A native Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={12}
      trackColor={{true: colors.primary, false: colors.fieldBorder}}
      thumbColor={colors.onHeader}
      style={isDisabled && styles.disabled}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  disabled: {opacity: 0.5},
  round: {borderRadius: radii.pill},
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
