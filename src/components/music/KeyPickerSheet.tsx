import {chunk} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, Button, Row, SegmentedControl, Text, Touchable} from '..';
import {isMinorKey} from '../../domain/chords';
import {createStyles, shapes} from '../../theme';

/** The fifteen key signatures of each mode, in ascending order of their tonics. */
const KEYS_BY_MODE = {
  major: 'C C# Db D Eb E F F# Gb G Ab A Bb B Cb'.split(' '),
  minor: 'Cm C#m Dm D#m Ebm Em Fm F#m Gm G#m Abm Am A#m Bbm Bm'.split(' '),
};
const COLUMN_COUNT = 5;

interface KeyPickerSheetProps {
  isOpen: boolean;
  onClose(): void;
  value: string | undefined;
  onSelect(key: string): void;
  /** The key of the song being transposed. The choice then keeps its major or minor mode. */
  songKey?: string;
  /** Adds a button that returns to the song's own key. */
  onReset?(): void;
}

export function KeyPickerSheet({isOpen, onClose, ...props}: KeyPickerSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('songs.chooseKey')} isOpen={isOpen} onClose={onClose}>
      <KeyGrid {...props} onClose={onClose} />
    </BottomSheet>
  );
}

function KeyGrid({
  value,
  songKey,
  onSelect,
  onReset,
  onClose,
}: Omit<KeyPickerSheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [mode, setMode] = useState<keyof typeof KEYS_BY_MODE>(
    isMinorKey(songKey ?? value ?? '') ? 'minor' : 'major',
  );

  function renderKey(key: string) {
    const isSelected = key === (value ?? songKey);
    return (
      <Touchable
        key={key}
        role="radio"
        aria-label={key}
        aria-checked={isSelected}
        style={[styles.key, isSelected && styles.selectedKey]}
        onPress={() => {
          onSelect(key);
          onClose();
        }}>
        <Text
          variant="subtitle"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}>
          {key}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {!songKey && (
        <SegmentedControl<typeof mode>
          isOnCard
          label={t('songs.mode')}
          value={mode}
          onChange={setMode}
          options={[
            {value: 'major', label: t('songs.major')},
            {value: 'minor', label: t('songs.minor')},
          ]}
        />
      )}
      <View role="radiogroup" aria-label={t('songs.fields.key')} style={styles.grid}>
        {chunk(KEYS_BY_MODE[mode], COLUMN_COUNT).map(keys => (
          <Row key={keys[0]}>{keys.map(renderKey)}</Row>
        ))}
      </View>
      {onReset && (
        <Button
          variant="neutral"
          label={songKey ? t('songs.useBandKey', {key: songKey}) : t('common.clear')}
          onPress={() => {
            onReset();
            onClose();
          }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {gap: 8},
  key: {
    ...shapes.tile,
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  selectedKey: {backgroundColor: colors.primary},
}));
