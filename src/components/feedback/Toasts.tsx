import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams} from 'react-native-toast-message';
import {showLastToast} from '../../hooks';
import {createStyles, radii, sizes} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {registerOpenSheet, useHasOpenSheet} from './openSheets';
import {useAnnouncement} from './useAnnouncement';

function ToastContent({
  icon,
  text1: text,
  isVisible,
}: ToastConfigParams<unknown> & {icon: IconName}) {
  const styles = useStyles();
  useAnnouncement(isVisible ? text : undefined);
  return text ? (
    <View role="alert" style={styles.toast}>
      <Icon name={icon} size={20} color="background" />
      <Text variant="label" color="background" style={styles.text}>
        {text}
      </Text>
    </View>
  ) : null;
}

const config: ToastConfig = {
  info: params => <ToastContent icon="check-circle-outline" {...params} />,
  error: params => <ToastContent icon="alert-circle-outline" {...params} />,
};

/**
 * Renders showToast and showErrorToast, above the bottom bars. Toast.show uses the Toast that
 * rendered last, so this one unmounts while a sheet covers it.
 */
export function Toasts() {
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useHasOpenSheet();
  // The cleanup runs when the last sheet closes, so that a toast outlives the sheet that showed it.
  useEffect(() => (hasOpenSheet ? showLastToast : undefined), [hasOpenSheet]);
  return hasOpenSheet ? null : (
    <Toast config={config} position="bottom" bottomOffset={insets.bottom + 92} />
  );
}

/** Replaces Toasts while its sheet is open. */
export function SheetToasts() {
  const insets = useSafeAreaInsets();
  useEffect(() => registerOpenSheet(), []);
  return <Toast config={config} position="top" topOffset={insets.top + 12} />;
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
