import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  selectActiveBand,
  selectActiveMembers,
  selectIsLastAdmin,
} from '../core/bands/bandSelectors';
import {deleteBand, leaveBand} from '../core/bands/bandThunks';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';
import {useAppDispatch, useAppSelector} from './useStore';

export interface LeaveBandAction {
  label: string;
  hint: string;
  deletesBand: boolean;
  confirmAndLeave(): Promise<void>;
}

/** Offers "Leave band", or "Delete band" to a sole member. A last admin is sent to Members instead. */
export function useLeaveBand(): LeaveBandAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const name = useAppSelector(selectActiveBand)?.name;
  const isSoleMember = useAppSelector(selectActiveMembers).length === 1;
  const isLastAdmin = useAppSelector(selectIsLastAdmin);

  if (isLastAdmin && !isSoleMember) {
    return {
      label: t('band.leave', {name}),
      hint: t('band.lastAdminHint'),
      deletesBand: false,
      async confirmAndLeave() {
        const isConfirmed = await confirm({
          title: t('band.lastAdminTitle'),
          text: t('band.lastAdminText'),
          confirmLabel: t('band.lastAdminAction'),
          isDestructive: false,
        });
        if (isConfirmed) {
          navigation.navigate('Members', undefined, {pop: true});
        }
      },
    };
  }

  return {
    label: isSoleMember ? t('band.delete') : t('band.leave', {name}),
    hint: t(isSoleMember ? 'band.deleteHint' : 'band.leaveHint'),
    deletesBand: isSoleMember,
    async confirmAndLeave() {
      const isConfirmed = await confirm({
        title: t(isSoleMember ? 'band.deleteTitle' : 'band.leaveTitle', {name}),
        text: t(isSoleMember ? 'band.deleteText' : 'band.leaveText'),
        confirmLabel: t(isSoleMember ? 'band.delete' : 'band.leaveAction'),
      });
      if (isConfirmed) {
        await runAction(() => dispatch(isSoleMember ? deleteBand() : leaveBand()));
      }
    },
  };
}
