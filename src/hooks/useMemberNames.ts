import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTable} from '../core/resources/resourceSelectors';
import {selectUserId} from '../core/session/sessionSlice';
import {getFirstName} from '../domain/text';
import {useAppSelector} from './useStore';

export interface MemberNames {
  getFullName(userId: string): string;
  /** The first name, unless another member shares it. */
  getShortName(userId: string): string;
  /** "You" for the signed-in user, otherwise the short name. */
  getShortNameOrYou(userId: string): string;
}

export function useMemberNames(): MemberNames {
  const {t} = useTranslation();
  const members = useAppSelector(state => selectTable(state, 'members'));
  const ownUserId = useAppSelector(selectUserId);

  return useMemo(() => {
    const formerMemberName = t('common.formerMember');
    const getFullName = (userId: string) => members[userId]?.displayName || formerMemberName;
    const getShortName = (userId: string) => {
      const fullName = getFullName(userId);
      const firstName = getFirstName(fullName);
      const isAmbiguous = Object.keys(members).some(
        id => id !== userId && getFirstName(getFullName(id)) === firstName,
      );
      return isAmbiguous || fullName === formerMemberName ? fullName : firstName;
    };
    const getShortNameOrYou = (userId: string) =>
      userId === ownUserId ? t('common.you') : getShortName(userId);
    return {getFullName, getShortName, getShortNameOrYou};
  }, [members, ownUserId, t]);
}
