import {useTranslation} from 'react-i18next';
import {SearchField, useIsTextLarge} from '..';

/** Its placeholder names the searched fields where it has the room. */
export function SongSearchField(props: {value: string; onChangeText(text: string): void}) {
  const {t} = useTranslation();
  const placeholder = t(useIsTextLarge() ? 'songs.search' : 'songs.searchPlaceholder');
  return <SearchField placeholder={placeholder} {...props} />;
}
