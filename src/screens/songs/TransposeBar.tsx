import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionBar,
  Button,
  Icon,
  MAX_BAR_FONT_SCALE,
  Row,
  Stepper,
  Text,
  Touchable,
  useFontScale,
} from '../../components';
import {songViewOptionsChanged} from '../../core/songs/songViewsSlice';
import {SEMITONE_COUNT} from '../../domain/chords';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {sizes} from '../../theme';
import type {PersonalKey} from './usePersonalKey';

/** At normal text size. With less room, the stepper moves below the text. */
const MIN_TEXT_WIDTH = 110;

interface TransposeBarProps {
  personalKey: PersonalKey;
  onOpenOptions(): void;
}

export function TransposeBar({personalKey, onOpenOptions}: TransposeBarProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const areChordsHidden = useAppSelector(state => state.songViews.areChordsHidden);
  const textScale = Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
  const {semitoneCount, capoFret, writtenKey, soundingKey, shapeKey, changeView} = personalKey;

  if (areChordsHidden) {
    return (
      <ActionBar>
        <Button
          variant="tonal"
          icon="guitar-pick-outline"
          label={t('songs.view.showChords')}
          onPress={() => dispatch(songViewOptionsChanged({areChordsHidden: false}))}
        />
      </ActionBar>
    );
  }
  const offset = `${semitoneCount > 0 ? '+' : '−'}${Math.abs(semitoneCount)}`;
  return (
    <ActionBar>
      <Row isWrapping>
        <Touchable
          accessibilityHint={t('songs.view.optionsHint')}
          onPress={onOpenOptions}
          style={[styles.texts, {minWidth: MIN_TEXT_WIDTH * textScale}]}>
          <Row gap={6}>
            <Text variant="subtitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('songs.view.transpose')}
            </Text>
            <Icon name="tune-variant" size={16} color="primary" />
          </Row>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {semitoneCount === 0
              ? t('songs.view.transposeHint')
              : t('songs.view.transposed', {offset, key: writtenKey})}
          </Text>
          {capoFret > 0 && (
            <Text
              variant="caption"
              weight="semiBold"
              color="chord"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('songs.view.capoShapes', {fret: capoFret, key: shapeKey})}
            </Text>
          )}
        </Touchable>
        <Stepper
          label={t('songs.fields.key')}
          valueText={soundingKey}
          onStep={direction =>
            changeView({semitoneCount: (semitoneCount + direction) % SEMITONE_COUNT})
          }
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: 8,
  },
});
