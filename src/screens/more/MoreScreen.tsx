import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  BandTile,
  Hero,
  HeroTitle,
  InviteCodeRow,
  ListRow,
  RowCard,
  Screen,
  TabHeader,
} from '../../components';
import {selectActiveBand, selectIsAdmin} from '../../core/bands/bandSelectors';
import {joinDetails} from '../../domain/text';
import {useAppSelector, useInviteCode} from '../../hooks';
import {MoreMenu} from './MoreMenu';

export function MoreScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const band = useAppSelector(selectActiveBand);
  const isAdmin = useAppSelector(selectIsAdmin);
  const invite = useInviteCode();
  return (
    <Screen
      isRefreshable
      header={<TabHeader />}
      hero={
        <Hero isFading>
          <HeroTitle title={t('tabs.More')} />
        </Hero>
      }>
      <MoreMenu />
      {band && (
        <RowCard>
          <ListRow
            title={band.name}
            subtitle={joinDetails(
              band.genre,
              t(isAdmin ? 'band.youAreAdmin' : 'band.youAreMember'),
            )}
            leading={<BandTile band={band} />}
            hasChevron
            onPress={() => navigation.navigate(isAdmin ? 'EditBand' : 'Members')}
          />
          {isAdmin && <InviteCodeRow {...invite} />}
        </RowCard>
      )}
    </Screen>
  );
}
