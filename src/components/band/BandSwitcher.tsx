import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectActiveBand, selectBandSummaries} from '../../core/bands/bandSelectors';
import {bandOpened} from '../../core/bands/bandsSlice';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {createStyles, shapes, sizes} from '../../theme';
import {Button} from '../controls/Button';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {BottomSheet} from '../layout/BottomSheet';
import {flexStyles, Row} from '../layout/Row';
import {BandRow} from './BandRow';

function BandList({onSelect}: {onSelect(bandId: string): void}) {
  const styles = useStyles();
  const summaries = useAppSelector(selectBandSummaries);
  const activeBand = useAppSelector(selectActiveBand);
  return summaries.map(summary => (
    <View
      key={summary.band.id}
      style={[styles.band, summary.band.id === activeBand?.id && styles.activeBand]}>
      <BandRow summary={summary} onPress={() => onSelect(summary.band.id)} />
    </View>
  ));
}

/** The active band's name, which opens the sheet of the user's bands. */
export function BandSwitcher() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const name = useAppSelector(selectActiveBand)?.name;
  const [isOpen, setIsOpen] = useState(false);
  const nextStep = useRef<() => void>(undefined);

  function closeSheet(step?: () => void) {
    nextStep.current = step;
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('band.switchBand', {name})}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Text
          variant="subtitle"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={flexStyles.shrink}>
          {name}
        </Text>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </Touchable>
      <BottomSheet
        title={t('band.yourBands')}
        isOpen={isOpen}
        onClose={() => closeSheet()}
        onClosed={() => nextStep.current?.()}>
        <View>
          <BandList onSelect={bandId => closeSheet(() => dispatch(bandOpened(bandId)))} />
        </View>
        <Row>
          <Button
            variant="neutral"
            size="small"
            icon="plus"
            label={t('band.create')}
            onPress={() => closeSheet(() => navigation.navigate('CreateBand'))}
            style={flexStyles.fill}
          />
          <Button
            variant="neutral"
            size="small"
            icon="ticket-confirmation-outline"
            label={t('band.joinByCode')}
            onPress={() => closeSheet(() => navigation.navigate('JoinBand'))}
            style={flexStyles.fill}
          />
        </Row>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
  },
  band: {...shapes.card, paddingHorizontal: 12},
  activeBand: {backgroundColor: colors.primaryContainer},
}));
