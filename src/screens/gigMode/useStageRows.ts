import {useTranslation} from 'react-i18next';
import {selectGigOutline} from '../../core/gigMode/gigSelectors';
import type {GigSession} from '../../core/gigMode/gigSlice';
import {findItemIndex} from '../../domain/gigMode';
import {buildOutline} from '../../domain/setlists';
import type {SetlistRow} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {useAppSelector, useRecord} from '../../hooks';

interface StageRows {
  rows: SetlistRow[];
  /** The index in rows of the current item, or of the item that a request follows. */
  currentIndex: number;
  currentRow: SetlistRow;
  nextRow: SetlistRow | undefined;
  /** "Set 1 · Song 3 of 10" */
  positionText: string;
}

export function useStageRows({content, position}: GigSession): StageRows {
  const {t} = useTranslation();
  const {rows, sets, songCount} = useAppSelector(selectGigOutline);
  const {requestedSongId} = position;
  const requestedSong = useRecord('songs', requestedSongId);
  const currentIndex = findItemIndex(content.items, position);
  const common = {rows, currentIndex, nextRow: rows.at(currentIndex + 1)};

  if (requestedSongId) {
    const requestItem = {id: requestedSongId, type: 'song', songId: requestedSongId} as const;
    const [currentRow] = buildOutline([requestItem], {[requestedSongId]: requestedSong}).rows;
    return {...common, currentRow, positionText: t('gig.request')};
  }
  const currentRow = rows[currentIndex];
  const positionText =
    currentRow.type === 'break'
      ? content.name
      : joinDetails(
          sets.length > 1 && t('setlists.set', {number: currentRow.setNumber}),
          t('gig.songPosition', {number: currentRow.songNumber, total: songCount}),
        );
  return {...common, currentRow, positionText};
}
