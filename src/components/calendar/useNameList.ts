import {useTranslation} from 'react-i18next';
import {useMemberNames} from '../../hooks';

const MAX_NAME_COUNT = 5;

/** Returns a function that formats userIds as "You, Ben", or ends with "and 12 more" when they are many. */
export function useNameList(): (userIds: string[]) => string {
  const {t} = useTranslation();
  const {getShortNameOrYou} = useMemberNames();
  return userIds => {
    const shownCount = userIds.length > MAX_NAME_COUNT ? MAX_NAME_COUNT - 2 : userIds.length;
    const names = userIds.slice(0, shownCount).map(getShortNameOrYou).join(', ');
    const hiddenCount = userIds.length - shownCount;
    return hiddenCount > 0 ? t('lists.namesAndMore', {names, count: hiddenCount}) : names;
  };
}
