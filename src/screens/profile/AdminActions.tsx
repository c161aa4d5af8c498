import {useTranslation} from 'react-i18next';
import {Icon, ListRow, RowCard, Text} from '../../components';
import {selectIsAdmin, selectIsLastAdmin} from '../../core/bands/bandSelectors';
import {removeMember, setMemberRole} from '../../core/bands/bandThunks';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {
  showToast,
  useAction,
  useAppDispatch,
  useAppSelector,
  useConfirm,
  useGoBack,
  useMemberNames,
} from '../../hooks';
import type {Member} from '../../services/api';

/** Promote, demote and remove. Renders nothing for a plain member, or on the only admin's own profile. */
export function AdminActions({member, isOwn}: {member: Member; isOwn: boolean}) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction, isRunning} = useAction();
  const name = useMemberNames().getShortName(member.userId);
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOffline = useAppSelector(selectIsOffline);
  const isLastAdmin = useAppSelector(selectIsLastAdmin);
  if (!isAdmin || (isOwn && isLastAdmin)) {
    return null;
  }

  const isPromotion = member.role !== 'admin';
  const demotionKey = isOwn ? 'stepDown' : 'makeMember';
  const roleKey = isPromotion ? 'makeAdmin' : demotionKey;

  async function confirmAndSetRole() {
    const isConfirmed = await confirm({
      title: t(`profile.${roleKey}Title`, {name}),
      text: t(`profile.${roleKey}Text`),
      confirmLabel: t(`profile.${roleKey}`),
      isDestructive: !isPromotion,
    });
    if (isConfirmed) {
      await runAction(() =>
        dispatch(setMemberRole(member.userId, isPromotion ? 'admin' : 'member')),
      );
    }
  }

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: t('profile.removeTitle', {name}),
      text: t('profile.removeText'),
      confirmLabel: t('profile.remove'),
    });
    if (isConfirmed && (await runAction(() => dispatch(removeMember(member.userId))))) {
      showToast(t('profile.removed', {name}));
      goBack();
    }
  }

  const isDisabled = isOffline || isRunning;
  return (
    <>
      <RowCard>
        <ListRow
          disabled={isDisabled}
          title={t(`profile.${roleKey}`)}
          leading={
            <Icon
              name={isPromotion ? 'shield-account-outline' : 'shield-off-outline'}
              color="textMuted"
            />
          }
          onPress={confirmAndSetRole}
        />
        {!isOwn && (
          <ListRow
            disabled={isDisabled}
            title={t('profile.remove')}
            titleColor="danger"
            leading={<Icon name="account-remove-outline" color="danger" />}
            onPress={confirmAndRemove}
          />
        )}
      </RowCard>
      {isOffline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('common.needsConnection')}
        </Text>
      )}
    </>
  );
}
