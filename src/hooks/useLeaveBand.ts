import {useTranslation} from 'react-i18next';
import {selectActiveBand, selectActiveMembers} from '../core/bands/bandSelectors';
import {deleteBand, leaveBand} from '../core/bands/bandThunks';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';
import {useAppDispatch, useAppSelector} from './useStore';

export interface LeaveBandAction {
  label: string;
  hint: string;
  confirmAndLeave(): Promise<void>;
}

/** Offers "Leave band", or "Delete band" to a sole member. */
export function useLeaveBand(): LeaveBandAction {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const name = useAppSelector(selectActiveBand)?.name;
  const isSoleMember = useAppSelector(selectActiveMembers).length === 1;

  return {
    label: isSoleMember ? t('band.delete') : t('band.leave', {name}),
    hint: t(isSoleMember ? 'band.deleteHint' : 'band.leaveHint'),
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
