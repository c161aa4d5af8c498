import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flexStyles, Icon, Text, tones, Touchable, useIsTextLarge} from '../../components';
import type {IconName, Tone} from '../../components';
import {selectOtherLeader} from '../../core/gigMode/gigSelectors';
import {gigRoleChanged} from '../../core/gigMode/gigSlice';
import type {GigRole} from '../../core/gigMode/gigSlice';
import {startFollowing, startLeading, stopLeading} from '../../core/gigMode/gigThunks';
import {useAppDispatch, useAppSelector, useMemberNames} from '../../hooks';
import {radii, sizes, useTheme} from '../../theme';

interface PillState {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress?(): void;
}

function usePillState(role: GigRole): PillState {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const leaderId = useAppSelector(state => selectOtherLeader(state)?.userId);
  const isSocketOpen = useAppSelector(state => state.connection.isSocketOpen);
  if (!isSocketOpen) {
    return {label: t('gig.noSignal'), icon: 'access-point-off', tone: 'neutral'};
  }
  if (role === 'leader') {
    return {
      label: t('gig.leading'),
      icon: 'access-point',
      tone: 'solid',
      onPress: () => dispatch(stopLeading()),
    };
  }
  if (!leaderId) {
    return {
      label: t('gig.lead'),
      icon: 'access-point',
      tone: 'neutral',
      onPress: () => dispatch(startLeading()),
    };
  }
  const name = getShortName(leaderId);
  return role === 'follower'
    ? {
        label: t('gig.following', {name}),
        icon: 'access-point',
        tone: 'success',
        onPress: () => dispatch(gigRoleChanged({role: 'independent'})),
      }
    : {
        label: t('gig.follow', {name}),
        icon: 'account-arrow-right',
        tone: 'warning',
        onPress: () => dispatch(startFollowing()),
      };
}

/** Shows who leads. A press starts or stops leading or following. */
export function LeaderPill({role}: {role: GigRole}) {
  const {colors} = useTheme();
  const {label, icon, tone, onPress} = usePillState(role);
  const isTextLarge = useIsTextLarge();
  const {background, foreground} = tones[tone];
  const style = [styles.pill, {backgroundColor: colors[background]}];
  const content = (
    <>
      {!isTextLarge && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={flexStyles.shrink}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} aria-live="polite" onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: radii.pill,
  },
});
