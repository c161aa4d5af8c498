import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles, radii} from '../../theme';
import {Text} from '../display/Text';
import {IconButton} from './Button';

interface StepperProps {
  label: string;
  valueText: string;
  onStep(direction: -1 | 1): void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  label,
  valueText,
  onStep,
  canDecrease = true,
  canIncrease = true,
}: StepperProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <IconButton
        icon="minus"
        label={t('common.decrease', {label})}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={styles.button}
      />
      <Text
        variant="subtitle"
        color="primary"
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', {label})}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  button: {backgroundColor: colors.surface},
  value: {minWidth: 52, paddingHorizontal: 6},
}));
