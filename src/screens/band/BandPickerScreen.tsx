import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AccountButton,
  BandRow,
  Banner,
  BrandHeader,
  Button,
  EmptyState,
  ErrorState,
  flexStyles,
  Hero,
  HeroTitle,
  ListScreen,
  Screen,
  Skeleton,
} from '../../components';
import {selectBandSummaries} from '../../core/bands/bandSelectors';
import {BAND_LIST_KEY, bandOpened, lostBandDismissed} from '../../core/bands/bandsSlice';
import {selectUser} from '../../core/session/sessionSlice';
import {syncAllBands} from '../../core/sync/syncThunks';
import {getFirstName} from '../../domain/text';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';

/** Replaces the list while it has no band. */
function BandListPlaceholder() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasLoaded = useAppSelector(state => state.bands.hasLoadedBandList);
  const errorCode = useAppSelector(state => state.bands.syncErrorCodes[BAND_LIST_KEY]);
  if (hasLoaded) {
    return <EmptyState title={t('band.emptyTitle')} text={t('band.emptyText')} />;
  }
  if (errorCode) {
    return (
      <ErrorState
        title={t('band.listErrorTitle')}
        text={getErrorCodeText(errorCode)}
        onRetry={() => dispatch(syncAllBands())}
      />
    );
  }
  return <Skeleton rowCounts={[2]} />;
}

function LostBandBanner({name}: {name: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title={t('band.lostTitle', {name})}
      text={t('band.lostText')}
      action={{label: t('band.dismiss'), onPress: () => dispatch(lostBandDismissed())}}
    />
  );
}

/** With hasBands, opening one is the main action, so neither button is filled. */
function AddBandButtons({hasBands = false}: {hasBands?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        variant={hasBands ? 'tonal' : 'filled'}
        icon="plus"
        label={t('band.create')}
        onPress={() => navigation.navigate('CreateBand')}
      />
      <Button
        variant="outlined"
        icon="ticket-confirmation-outline"
        label={t('band.joinByInviteCode')}
        onPress={() => navigation.navigate('JoinBand')}
      />
    </>
  );
}

export function BandPickerScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = getFirstName(useAppSelector(selectUser)?.displayName ?? '');
  const lostBandName = useAppSelector(state => state.bands.lostBandName);
  const summaries = useAppSelector(selectBandSummaries);
  const sections = useMemo(
    () => [{items: summaries.map(summary => ({id: summary.band.id, summary}))}],
    [summaries],
  );
  const banner = lostBandName ? <LostBandBanner name={lostBandName} /> : null;
  const frameProps = {
    isRefreshable: true,
    offlineText: t('band.pickerOffline'),
    header: <BrandHeader trailing={<AccountButton />} />,
    hero: (
      <Hero>
        <HeroTitle overline={t('band.yourBands')} title={t('band.welcome', {name})} />
      </Hero>
    ),
  };

  if (summaries.length === 0) {
    return (
      <Screen {...frameProps}>
        {banner}
        <View style={flexStyles.grow}>
          <BandListPlaceholder />
        </View>
        <AddBandButtons />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...frameProps}
      listHeader={banner}
      sections={sections}
      renderItem={({id, summary}) => (
        <BandRow summary={summary} onPress={() => dispatch(bandOpened(id))} />
      )}
      listFooter={<AddBandButtons hasBands />}
    />
  );
}
