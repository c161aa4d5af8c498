import {useTranslation} from 'react-i18next';
import {Hero, HeroTitle, Screen, TabHeader} from '../../components';

export function SetlistsScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<TabHeader />}
      hero={
        <Hero>
          <HeroTitle title={t('tabs.Setlists')} />
        </Hero>
      }>
      {null}
    </Screen>
  );
}
