import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import type {RefreshControlProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectSyncErrorCode} from '../../core/bands/bandSelectors';
import {selectIsAwaitingFirstSync} from '../../core/resources/resourceSelectors';
import {syncAllBands} from '../../core/sync/syncThunks';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {radii, useTheme} from '../../theme';
import {ErrorState} from '../feedback/ErrorState';
import {Skeleton} from '../feedback/Skeleton';
import type {ScreenFrameProps} from './ScreenFrame';

export interface ScrollingScreenProps extends ScreenFrameProps {
  hero?: ReactNode;
  /** True unless set. Until the band's first sync, a skeleton or the error then replaces the content. */
  needsBandData?: boolean;
  /** Adds pull to refresh. */
  isRefreshable?: boolean;
}

interface ScreenBody {
  /** The hero, or the space that the header overlaps. */
  top: ReactNode;
  /** Replaces the content when set. */
  placeholder: ReactElement | null;
  paddingBottom: number;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

function FirstSyncPlaceholder() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(selectSyncErrorCode);
  return errorCode ? (
    <ErrorState
      title={t('common.loadErrorTitle')}
      text={getErrorCodeText(errorCode)}
      onRetry={() => dispatch(syncAllBands())}
    />
  ) : (
    <Skeleton />
  );
}

/** The parts that Screen and ListScreen share. */
export function useScreenBody({
  hero,
  footer,
  needsBandData = true,
  isRefreshable = false,
}: ScrollingScreenProps): ScreenBody {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isAwaitingSync = useAppSelector(selectIsAwaitingFirstSync);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshBands() {
    setIsRefreshing(true);
    await dispatch(syncAllBands());
    setIsRefreshing(false);
  }

  return {
    top: hero ?? <View style={styles.headerOverlap} />,
    placeholder: needsBandData && isAwaitingSync ? <FirstSyncPlaceholder /> : null,
    paddingBottom: 20 + (footer || isTabScreen ? radii.bar : insets.bottom),
    refreshControl: isRefreshable ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshBands}
        progressViewOffset={radii.header}
        tintColor={colors.textMuted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ) : undefined,
  };
}

const styles = StyleSheet.create({headerOverlap: {height: radii.header + 4}});
