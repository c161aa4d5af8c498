import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Hero, HeroTitle, IconButton, ListScreen, TabHeader} from '../../components';
import {selectSetlistSummaries} from '../../core/setlists/setlistSelectors';
import {useAppSelector} from '../../hooks';
import {CreateSetlistSheet} from './CreateSetlistSheet';
import {SetlistCard} from './SetlistCard';
import {useLinkedEvents} from './useLinkedEvents';

export function SetlistsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const summaries = useAppSelector(selectSetlistSummaries);
  const getLinkedEvent = useLinkedEvents();
  const [isCreating, setIsCreating] = useState(false);
  const openSetlist = (setlistId: string) => navigation.navigate('Setlist', {setlistId});
  const createAction = {
    icon: 'plus',
    label: t('setlists.new'),
    onPress: () => setIsCreating(true),
  } as const;

  const sections = useMemo(() => {
    const [upcoming, others] = partition(
      summaries.map(summary => ({...summary, event: getLinkedEvent(summary.id)})),
      ({event}) => event && !event.hasEnded,
    );
    return [
      {title: t('setlists.comingUp'), items: sortBy(upcoming, ({event}) => event?.startMs)},
      {title: upcoming.length > 0 ? t('setlists.others') : undefined, items: others},
    ];
  }, [summaries, getLinkedEvent, t]);

  return (
    <>
      <ListScreen
        isRefreshable
        layout="cards"
        header={<TabHeader />}
        hero={
          <Hero>
            <HeroTitle
              title={t('setlists.title')}
              detail={summaries.length > 0 ? String(summaries.length) : undefined}>
              <IconButton variant="inverse" {...createAction} />
            </HeroTitle>
          </Hero>
        }
        sections={sections}
        renderItem={({event, ...summary}) => (
          <SetlistCard summary={summary} event={event} onPress={() => openSetlist(summary.id)} />
        )}
        emptyState={
          <EmptyState
            icon="playlist-music"
            title={t('setlists.emptyTitle')}
            text={t('setlists.emptyText')}
            action={createAction}
          />
        }
      />
      <CreateSetlistSheet
        title={t('setlists.new')}
        content={{name: '', items: []}}
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openSetlist}
      />
    </>
  );
}
