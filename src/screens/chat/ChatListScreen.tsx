import {useTranslation} from 'react-i18next';
import {Hero, HeroTitle, Screen, TabHeader} from '../../components';

export function ChatListScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<TabHeader />}
      hero={
        <Hero>
          <HeroTitle title={t('tabs.Chat')} />
        </Hero>
      }>
      {null}
    </Screen>
  );
}
