import {useTranslation} from 'react-i18next';
import {Text, Tile} from '..';

/** A song's key on a tile, or a dash when it has none. */
export function KeyBadge({
  songKey,
  size = 44,
}: {
  songKey: string | null | undefined;
  size?: number;
}) {
  const {t} = useTranslation();
  return (
    <Tile tone={songKey ? 'primary' : 'neutral'} size={size}>
      <Text
        variant={songKey && songKey.length > 2 ? 'label' : 'subtitle'}
        weight="semiBold"
        color={songKey ? 'onPrimaryContainer' : 'textMuted'}
        aria-label={songKey ? t('songs.keyName', {key: songKey}) : t('songs.noKey')}
        maxFontSizeMultiplier={1.3}>
        {songKey ?? '–'}
      </Text>
    </Tile>
  );
}
