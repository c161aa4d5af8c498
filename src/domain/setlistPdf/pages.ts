import type {Block, Frame} from './blocks';
import {layOutChart} from './chordBook';
import {CONTENTS_TITLE_SIZES, layOutSongList, STAGE_TITLE_SIZES} from './songList';
import type {SetlistDocument} from './types';

/** Returns one block per page. A chord book opens with the list, which also holds breaks and deleted songs. */
export function layOutPages(frame: Frame, document: SetlistDocument): Block[] {
  if (document.layout === 'stageList') {
    return layOutSongList(frame, document, STAGE_TITLE_SIZES);
  }
  return [
    ...layOutSongList(frame, document, CONTENTS_TITLE_SIZES),
    ...document.outline.rows.flatMap(row =>
      row.type === 'song' && row.song ? layOutChart(frame, row, row.song, document.labels) : [],
    ),
  ];
}
