import {clamp} from 'lodash';
import {useTranslation} from 'react-i18next';
import {Text, Tile, useFontScale} from '..';

const BADGE_SIZE = 44;
const MAX_BADGE_SCALE = 1.3;

/** A song's key on a tile, or a dash when it has none. */
export function KeyBadge({songKey}: {songKey: string | undefined}) {
  const {t} = useTranslation();
  const scale = clamp(useFontScale(), 1, MAX_BADGE_SCALE);
  return (
    <Tile tone={songKey ? 'primary' : 'neutral'} size={BADGE_SIZE * scale}>
      <Text
        variant={songKey && songKey.length > 2 ? 'label' : 'subtitle'}
        weight="semiBold"
        color={songKey ? 'onPrimaryContainer' : 'textMuted'}
        aria-label={songKey ? t('songs.keyName', {key: songKey}) : t('songs.noKey')}
        maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {songKey ?? '–'}
      </Text>
    </Tile>
  );
}
