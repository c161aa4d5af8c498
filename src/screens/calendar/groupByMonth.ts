import {groupBy} from 'lodash';
import moment from 'moment';
import type {ListSection} from '../../components';

/** Makes one section per month, in the order of items. */
export function groupByMonth<Item>(
  items: Item[],
  getDate: (item: Item) => string,
): ListSection<Item>[] {
  return Object.entries(groupBy(items, item => getDate(item).slice(0, 7))).map(
    ([month, monthItems]) => ({
      title: moment(month).format('MMMM YYYY'),
      items: monthItems,
    }),
  );
}
