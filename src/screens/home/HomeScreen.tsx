import {Row, Screen, TabHeader} from '../../components';
import {sizes} from '../../theme';
import {AnnouncementCard} from './AnnouncementCard';
import {FirstStepsCard} from './FirstStepsCard';
import {KittyCard} from './KittyCard';
import {NextEventHero} from './NextEventHero';
import {OpenPollsCard} from './OpenPollsCard';
import {StreakCard} from './StreakCard';

export function HomeScreen() {
  return (
    <Screen isRefreshable header={<TabHeader />} hero={<NextEventHero />}>
      <AnnouncementCard />
      <OpenPollsCard />
      <FirstStepsCard />
      <Row gap={sizes.cardGap}>
        <StreakCard />
        <KittyCard />
      </Row>
    </Screen>
  );
}
