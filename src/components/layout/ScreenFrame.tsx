import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {useAppSelector} from '../../hooks';
import {createStyles, radii, sizes} from '../../theme';
import {Gradient} from '../display/Gradient';
import {ConnectionBanner} from '../feedback/Banner';
import {HeroBannerContext} from './Hero';

export interface ScreenFrameProps {
  header: ReactNode;
  footer?: ReactNode;
  /** A banner that stays in view below the header. */
  notice?: ReactNode;
  /** What the offline banner says about this screen. */
  offlineText?: string;
}

interface Props extends ScreenFrameProps {
  /** Whether children start with a Hero, which then holds the offline banner. */
  hasHero?: boolean;
  children: ReactNode;
}

/**
 * Header, banners and footer around children, which bring their own scrolling. The header overlaps
 * the first radii.header points of children, and a footer the last radii.bar points.
 */
export function ScreenFrame({
  header,
  footer,
  notice,
  offlineText,
  hasHero = false,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasConnectionBanner = useAppSelector(
    state => selectIsOffline(state) || state.connection.hasStorageError,
  );
  const connectionBanner = hasConnectionBanner && <ConnectionBanner offlineText={offlineText} />;
  const pinnedBanner = notice || (!hasHero && connectionBanner);
  return (
    <View style={[styles.frame, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      {header}
      {pinnedBanner && (
        <View style={styles.banners}>
          {hasHero && <Gradient />}
          {pinnedBanner}
        </View>
      )}
      <View style={[styles.body, !!footer && styles.bodyAboveFooter]}>
        <HeroBannerContext value={connectionBanner}>{children}</HeroBannerContext>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  banners: {
    zIndex: 1,
    paddingTop: radii.header + 10,
    paddingBottom: 6,
    marginBottom: -radii.header - 6,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: colors.background,
  },
  body: {flex: 1},
  bodyAboveFooter: {marginBottom: -radii.bar},
}));
