import {Screen, TabHeader} from '../../components';
import {AnnouncementCard} from './AnnouncementCard';
import {FigureCards} from './FigureCards';
import {FirstStepsCard} from './FirstStepsCard';
import {NextEventHero} from './NextEventHero';
import {OpenPollsCard} from './OpenPollsCard';

export function HomeScreen() {
  return (
    <Screen isRefreshable header={<TabHeader />} hero={<NextEventHero />}>
      <AnnouncementCard />
      <OpenPollsCard />
      <FirstStepsCard />
      <FigureCards />
    </Screen>
  );
}
