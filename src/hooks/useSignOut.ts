import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';
import {selectUnsentCount} from '../core/account/accountSelectors';
import {signOut, signOutEverywhere} from '../core/session/authThunks';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';
import {useAppDispatch, useAppSelector} from './useStore';

/** Returns the warning that signing out loses unsent items, or '' when there are none. */
export function useUnsentWarning(): string {
  const {t} = useTranslation();
  const count = useAppSelector(selectUnsentCount);
  return count > 0 ? t('settings.unsentWarning', {count}) : '';
}

/** Returns a function that asks, and then ends this device's session or all of the user's. */
export function useSignOut(): (scope: 'signOut' | 'signOutEverywhere') => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runAction} = useAction();
  const unsentWarning = useUnsentWarning();

  return async function confirmSignOut(scope) {
    const isConfirmed = await confirm({
      title: t(`settings.${scope}Title`),
      text: compact([unsentWarning, t(`settings.${scope}Text`)]).join(' '),
      confirmLabel: t(`settings.${scope}`),
      isDestructive: unsentWarning !== '',
    });
    if (isConfirmed) {
      await runAction(() => dispatch(scope === 'signOut' ? signOut() : signOutEverywhere()));
    }
  };
}
