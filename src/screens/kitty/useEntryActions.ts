import {useTranslation} from 'react-i18next';
import {setKittyEntryStatus, withdrawKittyEntry} from '../../core/kitty/kittyThunks';
import {useAction, useAppDispatch, useConfirm} from '../../hooks';
import type {KittyEntry} from '../../services/api';

/** The writes to an entry. Those that cannot be undone ask first. */
export function useEntryActions() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction, isRunning} = useAction();

  const confirmAction = (action: 'reject' | 'withdraw', {description}: KittyEntry) =>
    confirm({
      title: t(`kitty.${action}Title`),
      text: t(`kitty.${action}Text`, {description}),
      confirmLabel: t(`kitty.${action}`),
    });

  return {
    isRunning,
    confirmEntry: (entry: KittyEntry) =>
      runAction(() => dispatch(setKittyEntryStatus(entry, 'confirmed'))),
    rejectEntry: async (entry: KittyEntry) =>
      (await confirmAction('reject', entry)) &&
      runAction(() => dispatch(setKittyEntryStatus(entry, 'rejected'))),
    withdrawEntry: async (entry: KittyEntry) =>
      (await confirmAction('withdraw', entry)) &&
      runAction(() => dispatch(withdrawKittyEntry(entry))),
  };
}
