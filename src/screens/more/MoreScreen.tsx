import {useTranslation} from 'react-i18next';
import {Hero, HeroTitle, Screen, TabHeader} from '../../components';

export function MoreScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<TabHeader />}
      hero={
        <Hero>
          <HeroTitle title={t('tabs.More')} />
        </Hero>
      }>
      {null}
    </Screen>
  );
}
