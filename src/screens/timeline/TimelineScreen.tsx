import {createSelector} from '@reduxjs/toolkit';
import {groupBy, orderBy, size} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {Hero, ListScreen, ScreenHeader, StatGroup} from '../../components';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {createRecordListSelector, selectTable} from '../../core/resources/resourceSelectors';
import {useAppSelector} from '../../hooks';
import {TimelineRow} from './TimelineRow';

const selectItems = createRecordListSelector('timelineItems');

const selectMonthSections = createSelector([selectItems], items => {
  const newestFirst = orderBy(items, item => Date.parse(item.createdAt), 'desc');
  const itemsByMonth = groupBy(newestFirst, item =>
    moment(Date.parse(item.createdAt)).format('MMMM YYYY'),
  );
  return Object.entries(itemsByMonth).map(([title, monthItems]) => ({title, items: monthItems}));
});

const selectGigCount = createSelector(
  [selectItems],
  items => items.filter(item => item.kind === 'gig_played').length,
);

export function TimelineScreen() {
  const {t} = useTranslation();
  const band = useAppSelector(selectActiveBand);
  const sections = useAppSelector(selectMonthSections);
  const stats = [
    {label: t('timeline.gigs'), value: useAppSelector(selectGigCount)},
    {label: t('timeline.songs'), value: size(useAppSelector(state => selectTable(state, 'songs')))},
    {label: t('timeline.since'), value: moment(band?.createdAt).year()},
  ];
  return (
    <ListScreen
      isRefreshable
      layout="joined"
      header={<ScreenHeader title={t('timeline.title')} subtitle={band?.name} />}
      hero={
        <Hero>
          <StatGroup stats={stats} />
        </Hero>
      }
      sections={sections}
      renderItem={(item, {isLast}) => <TimelineRow item={item} isLast={isLast} />}
    />
  );
}
