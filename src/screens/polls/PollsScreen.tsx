import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Hero, HeroTitle, ListScreen, ScreenHeader} from '../../components';
import {PollRow} from '../../components/polls/PollRow';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {selectClosedPolls, selectOpenPolls} from '../../core/polls/pollSelectors';
import {useAppSelector, useNow} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';

export function PollsScreen({navigation}: ScreenProps<'Polls'>) {
  const {t} = useTranslation();
  const nowMs = useNow();
  const bandName = useAppSelector(selectActiveBand)?.name;
  const openPolls = useAppSelector(state => selectOpenPolls(state, nowMs));
  const closedPolls = useAppSelector(state => selectClosedPolls(state, nowMs));
  const sections = useMemo(
    () => [
      {title: t('polls.open'), items: openPolls},
      {title: t('polls.closed'), items: closedPolls},
    ],
    [openPolls, closedPolls, t],
  );
  const hasPolls = openPolls.length + closedPolls.length > 0;
  const openEditor = () => navigation.navigate('PollEditor');

  return (
    <ListScreen
      isRefreshable
      offlineText={t('polls.offlineText')}
      header={<ScreenHeader title={t('polls.title')} subtitle={bandName} />}
      hero={
        hasPolls ? (
          <Hero>
            <HeroTitle title={t('polls.openCount', {count: openPolls.length})}>
              <Button
                variant="inverse"
                size="small"
                icon="plus"
                label={t('polls.new')}
                onPress={openEditor}
              />
            </HeroTitle>
          </Hero>
        ) : undefined
      }
      sections={sections}
      renderItem={poll => <PollRow poll={poll} nowMs={nowMs} />}
      emptyState={
        <EmptyState
          icon="poll"
          title={t('polls.emptyTitle')}
          text={t('polls.emptyText')}
          action={{icon: 'plus', label: t('polls.emptyAction'), onPress: openEditor}}
        />
      }
    />
  );
}
