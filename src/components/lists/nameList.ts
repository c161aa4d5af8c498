import {useMemberNames} from '../../hooks';
import {i18n} from '../../locales/i18n';

const MAX_NAME_COUNT = 5;
const TRUNCATED_NAME_COUNT = 3;

/** Returns the items that a name list shows: all of a few, or the first of many. */
export function truncateNameList(items: string[]): string[] {
  return items.length > MAX_NAME_COUNT ? items.slice(0, TRUNCATED_NAME_COUNT) : items;
}

/** Returns "Ada, Ben", or ends with "and 12 more" when names are many. */
export function formatNameList(names: string[]): string {
  const shownNames = truncateNameList(names);
  const shownText = shownNames.join(', ');
  const hiddenCount = names.length - shownNames.length;
  return hiddenCount > 0
    ? i18n.t('lists.namesAndMore', {names: shownText, count: hiddenCount})
    : shownText;
}

/** Returns a function that formats userIds as a name list, such as "You, Ben". */
export function useNameList(): (userIds: string[]) => string {
  const {getShortNameOrYou} = useMemberNames();
  return userIds => formatNameList(userIds.map(getShortNameOrYou));
}
