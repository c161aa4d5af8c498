import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectActiveBand, selectIsAdmin} from '../core/bands/bandSelectors';
import {callApi} from '../core/callApi';
import {selectIsOffline} from '../core/connection/connectionSlice';
import {selectActiveBandId} from '../core/resources/resourceSelectors';
import {formatInviteCode} from '../domain/account/inviteCode';
import {useAction} from './useAction';
import {useDevice} from './useDevice';
import {useAppDispatch, useAppSelector} from './useStore';

export interface InviteCode {
  /** In two groups of four. Undefined until it is fetched, which needs an admin and a connection. */
  inviteCode: string | undefined;
  shareInviteCode(): Promise<boolean>;
  replaceInviteCode(): Promise<boolean>;
}

export function useInviteCode(): InviteCode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {sharing} = useDevice();
  const {runAction} = useAction();
  const bandId = useAppSelector(selectActiveBandId);
  const band = useAppSelector(selectActiveBand);
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const canFetch = useAppSelector(state => selectIsAdmin(state) && !selectIsOffline(state));
  const [code, setCode] = useState<string>();

  // Replacing the code changes the band's version. After a failed fetch, sharing fetches again.
  useEffect(() => {
    let isCurrent = true;
    if (canFetch) {
      dispatch(callApi('getInviteCode', {bandId})).then(
        result => isCurrent && setCode(result.inviteCode),
        () => isCurrent && setCode(undefined),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [bandId, band?.version, canFetch, dispatch]);

  return {
    inviteCode: code && formatInviteCode(code),
    shareInviteCode: () =>
      runAction(async () => {
        const sharedCode = code ?? (await dispatch(callApi('getInviteCode', {bandId}))).inviteCode;
        const invitation = t('band.inviteMessage', {
          name: band?.name,
          code: formatInviteCode(sharedCode),
        });
        await sharing.shareText(`${invitation}\n${t('band.inviteServer', {serverUrl})}`);
      }),
    replaceInviteCode: () =>
      runAction(async () =>
        setCode((await dispatch(callApi('replaceInviteCode', {bandId}))).inviteCode),
      ),
  };
}
