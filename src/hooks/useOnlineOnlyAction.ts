import {useTranslation} from 'react-i18next';
import {selectIsOffline} from '../core/connection/connectionSlice';
import {useAppSelector} from './useStore';

/** Returns the fields that disable a SheetAction while offline, with the reason. */
export function useOnlineOnlyAction(): {isDisabled: boolean; hint: string | undefined} {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return {isDisabled: isOffline, hint: isOffline ? t('common.needsConnection') : undefined};
}
