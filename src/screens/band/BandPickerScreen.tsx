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
  RowCard,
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
import type {ScreenProps} from '../../navigation/routes';

function BandList() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectBandSummaries);
  const hasLoaded = useAppSelector(state => state.bands.hasLoadedBandList);
  const errorCode = useAppSelector(state => state.bands.syncErrorCodes[BAND_LIST_KEY]);

  if (summaries.length > 0) {
    return (
      <RowCard>
        {summaries.map(summary => (
          <BandRow
            key={summary.band.id}
            summary={summary}
            onPress={() => dispatch(bandOpened(summary.band.id))}
          />
        ))}
      </RowCard>
    );
  }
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

export function BandPickerScreen({navigation}: ScreenProps<'BandPicker'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = getFirstName(useAppSelector(selectUser)?.displayName ?? '');
  const lostBandName = useAppSelector(state => state.bands.lostBandName);
  return (
    <Screen
      isRefreshable
      header={<BrandHeader trailing={<AccountButton />} />}
      hero={
        <Hero>
          <HeroTitle overline={t('band.yourBands')} title={t('band.welcome', {name})} />
        </Hero>
      }>
      {lostBandName && (
        <Banner
          tone="warning"
          icon="account-off-outline"
          title={t('band.lostTitle', {name: lostBandName})}
          text={t('band.lostText')}
          action={{label: t('band.dismiss'), onPress: () => dispatch(lostBandDismissed())}}
        />
      )}
      <View style={flexStyles.grow}>
        <BandList />
      </View>
      <Button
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
    </Screen>
  );
}
