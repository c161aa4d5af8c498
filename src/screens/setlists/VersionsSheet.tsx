import {zip} from 'lodash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, flexStyles, ListSheet, Row, Text, useIsTextLarge} from '../../components';
import {getNumberedRowTitle} from '../../components/setlists';
import {selectSongsById} from '../../core/setlists/setlistSelectors';
import {buildOutline} from '../../domain/setlists';
import type {SetlistContent, SongsById} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {useAppSelector, useMemberNames} from '../../hooks';
import type {Setlist} from '../../services/api';
import {createStyles} from '../../theme';
import {formatRowDuration} from './setlistTexts';

export type Resolution = 'overwrite' | 'discard' | 'copy';

interface Cell {
  text: string;
  kind: 'heading' | 'same' | 'different';
}

interface VersionsSheetProps {
  draftContent: SetlistContent;
  /** Undefined when the setlist has been deleted. */
  stored: Setlist | undefined;
  isOpen: boolean;
  onClose(resolution?: Resolution): void;
  onClosed(): void;
}

/** Returns the name of content, then one line for each of its rows. */
function formatLines(content: SetlistContent, songsById: SongsById): string[] {
  const rowLines = buildOutline(content.items, songsById).rows.map(row =>
    joinDetails(
      getNumberedRowTitle(row),
      row.type === 'song' ? row.key : formatRowDuration(row),
      row.item.note,
    ),
  );
  return [content.name, ...rowLines];
}

function buildColumn(heading: string, lines: string[], otherLines: string[]): Cell[] {
  return [
    {text: heading, kind: 'heading'},
    ...lines.map((text, index): Cell => ({
      text,
      kind: text === otherLines[index] ? 'same' : 'different',
    })),
  ];
}

/** Shows draftContent beside stored with their differences marked, or above it with large text. */
export function VersionsSheet({draftContent, stored, onClose, ...sheetProps}: VersionsSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getShortName} = useMemberNames();
  const isTextLarge = useIsTextLarge();
  const songsById = useAppSelector(selectSongsById);

  const draftLines = formatLines(draftContent, songsById);
  const storedLines = stored ? formatLines(stored, songsById) : draftLines;
  const columns = [buildColumn(t('setlists.conflict.yours'), draftLines, storedLines)];
  if (stored) {
    const heading = t('setlists.conflict.theirs', {name: getShortName(stored.updatedBy)});
    columns.push(buildColumn(heading, storedLines, draftLines));
  }
  const tableRows = isTextLarge ? columns.flat().map(cell => [cell]) : zip(...columns);

  const buttons = (
    <>
      <Row isWrapping>
        {stored && (
          <Button
            variant="tonal"
            label={t('setlists.conflict.keepYours')}
            onPress={() => onClose('overwrite')}
            style={flexStyles.grow}
          />
        )}
        <Button
          variant={stored ? 'tonal' : 'text'}
          color={stored ? undefined : 'danger'}
          label={t(stored ? 'setlists.conflict.keepTheirs' : 'setlists.conflict.discard')}
          onPress={() => onClose('discard')}
          style={styles.discardButton}
        />
      </Row>
      <Button
        label={t(stored ? 'setlists.conflict.keepBoth' : 'setlists.conflict.saveAsNew')}
        onPress={() => onClose('copy')}
      />
    </>
  );

  return (
    <ListSheet
      {...sheetProps}
      title={t(stored ? 'setlists.conflict.sheetTitle' : 'setlists.conflict.deletedSheetTitle')}
      onClose={() => onClose()}
      items={tableRows.map((cells, index) => ({key: String(index), cells}))}
      getKey={({key}) => key}
      renderItem={({cells}) => (
        <Row style={styles.tableRow}>
          {cells.map((cell, columnIndex) => (
            <VersionCell key={columnIndex} cell={cell} />
          ))}
        </Row>
      )}
      footer={buttons}
    />
  );
}

/** cell is undefined below the end of the shorter version. */
function VersionCell({cell}: {cell: Cell | undefined}) {
  const styles = useStyles();
  const isDifferent = cell?.kind === 'different';
  return (
    <View style={[styles.cell, isDifferent && styles.differentCell]}>
      {cell?.kind === 'heading' ? (
        <Text variant="overline" color="textMuted" role="heading">
          {cell.text}
        </Text>
      ) : (
        <Text variant="caption" weight={isDifferent ? 'semiBold' : 'regular'}>
          {cell?.text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  tableRow: {alignItems: 'stretch', paddingBottom: 4},
  cell: {flex: 1, paddingHorizontal: 10, paddingVertical: 6, borderRadius: 6},
  differentCell: {backgroundColor: colors.warningContainer},
  discardButton: {flexGrow: 1, flexShrink: 1},
}));
