import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {selectIsAwaitingFirstSync} from '../../core/resources/resourceSelectors';
import {useAppSelector} from '../../hooks';
import {radii, sizes, useTheme} from '../../theme';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {tones} from '../display/tones';
import type {Tone} from '../display/tones';
import {useAnnouncement} from './useAnnouncement';

/** A banner can be pinned above a list, so it must leave room for the list. */
const MAX_BANNER_SCALE = 1.5;

interface BannerProps {
  tone: Exclude<Tone, 'solid'>;
  icon: IconName;
  title?: string;
  text?: string;
  /** Puts title and text on one line. */
  isCompact?: boolean;
  action?: {label: string; onPress(): void};
}

export function Banner({tone, icon, title, text, isCompact = false, action}: BannerProps) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];
  useAnnouncement(tone === 'danger' ? (title ?? text) : undefined);
  return (
    <View role="alert" style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        {!!title && !isCompact && (
          <Text variant="label" maxFontSizeMultiplier={MAX_BANNER_SCALE} weight="semiBold">
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_BANNER_SCALE}>
            {!!title && isCompact && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_BANNER_SCALE} weight="semiBold">
                {title}{' '}
              </Text>
            )}
            {text}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_BANNER_SCALE}
              weight="semiBold"
              color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Says when the device is offline or cannot store data. Otherwise it renders nothing. */
export function ConnectionBanner({offlineText}: {offlineText?: string}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageError = useAppSelector(state => state.connection.hasStorageError);
  const isAwaitingFirstSync = useAppSelector(selectIsAwaitingFirstSync);
  if (hasStorageError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('common.storageErrorTitle')}
        text={t('common.storageErrorText')}
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        isCompact
        tone="warning"
        icon="cloud-off-outline"
        title={t('common.offlineTitle')}
        text={
          isAwaitingFirstSync
            ? t('common.offlineFirstSyncText')
            : (offlineText ?? t('common.offlineText'))
        }
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.banner,
  },
  texts: {flex: 1, justifyContent: 'center', gap: 1},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -8,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
});
