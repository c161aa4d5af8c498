import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'lodash';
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
import {MAX_BAR_FONT_SCALE, Text} from '../display/Text';
import {useIsTextLarge} from '../display/useFontScale';
import {ListSheet} from '../layout/ListSheet';
import {flexStyles, Row} from '../layout/Row';
import {BandRow} from './BandRow';

/** The active band's name, which opens the sheet of the user's bands. */
export function BandSwitcher() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeBand = useAppSelector(selectActiveBand);
  const summaries = useAppSelector(selectBandSummaries, isEqual);
  const isTextLarge = useIsTextLarge();
  const [isOpen, setIsOpen] = useState(false);
  const nextStep = useRef<() => void>(undefined);

  function closeSheet(step?: () => void) {
    nextStep.current = step;
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('band.switchBand', {name: activeBand?.name})}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Text
          variant="subtitle"
          color="onHeader"
          align="center"
          numberOfLines={isTextLarge ? 2 : 1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={flexStyles.shrink}>
          {activeBand?.name}
        </Text>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </Touchable>
      <ListSheet
        title={t('band.yourBands')}
        isOpen={isOpen}
        onClose={() => closeSheet()}
        onClosed={() => nextStep.current?.()}
        items={summaries}
        getKey={({band}) => band.id}
        renderItem={summary => (
          <View style={[styles.band, summary.band.id === activeBand?.id && styles.activeBand]}>
            <BandRow
              summary={summary}
              onPress={() => closeSheet(() => dispatch(bandOpened(summary.band.id)))}
            />
          </View>
        )}
        footer={
          <Row isWrapping>
            <Button
              variant="neutral"
              size="small"
              icon="plus"
              label={t('band.create')}
              onPress={() => closeSheet(() => navigation.navigate('CreateBand'))}
              style={flexStyles.grow}
            />
            <Button
              variant="neutral"
              size="small"
              icon="ticket-confirmation-outline"
              label={t('band.joinByCode')}
              onPress={() => closeSheet(() => navigation.navigate('JoinBand'))}
              style={flexStyles.grow}
            />
          </Row>
        }
      />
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
