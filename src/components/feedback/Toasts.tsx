import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig} from 'react-native-toast-message';
import {createStyles, radii, sizes} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';

function ToastContent({icon, text}: {icon: IconName; text?: string}) {
  const styles = useStyles();
  return text ? (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <Icon name={icon} size={20} color="background" />
      <Text variant="label" color="background" style={styles.text}>
        {text}
      </Text>
    </View>
  ) : null;
}

const config: ToastConfig = {
  info: ({text1}) => <ToastContent icon="check-circle-outline" text={text1} />,
  error: ({text1}) => <ToastContent icon="alert-circle-outline" text={text1} />,
};

/** Renders showToast and showErrorToast, above the bottom bars. */
export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={insets.bottom + 92} />;
}

const useStyles = createStyles(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.banner,
    backgroundColor: colors.text,
  },
  text: {flexShrink: 1},
}));
