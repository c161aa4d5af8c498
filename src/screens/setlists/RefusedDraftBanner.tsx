import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, BottomSheet, Button, flexStyles, Row, Text} from '../../components';
import {getNumberedRowTitle} from '../../components/setlists';
import {setlistDraftDiscarded} from '../../core/setlists/setlistDraftsSlice';
import type {SetlistDraft} from '../../core/setlists/setlistDraftsSlice';
import {selectSongsById} from '../../core/setlists/setlistSelectors';
import {overwriteSetlist} from '../../core/setlists/setlistThunks';
import {buildOutline} from '../../domain/setlists';
import type {SetlistContent} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {useAppDispatch, useAppSelector, useMemberNames, useRecord} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {createStyles, radii} from '../../theme';
import {formatRowDuration} from './setlistTexts';

type Resolution = 'overwrite' | 'discard' | 'copy';

interface RefusedDraftBannerProps {
  draft: SetlistDraft;
  /** Saves the draft as a new setlist. */
  onCopy(): void;
}

/** Says why draft is not saved, and offers its content and the stored setlist side by side. */
export function RefusedDraftBanner({draft, onCopy}: RefusedDraftBannerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const stored = useRecord('setlists', draft.setlistId);
  const [sheet, setSheet] = useState<{isOpen: boolean; resolution?: Resolution}>({isOpen: false});
  const closeSheet = (resolution?: Resolution) => setSheet({isOpen: false, resolution});
  const editorName = stored && getShortName(stored.updatedBy);

  function applyResolution() {
    if (sheet.resolution === 'copy') {
      onCopy();
    } else if (sheet.resolution === 'discard') {
      dispatch(setlistDraftDiscarded(draft.setlistId));
    } else if (sheet.resolution === 'overwrite' && stored) {
      dispatch(overwriteSetlist(stored.id, stored.version));
    }
  }

  function getBannerTexts() {
    if (!stored) {
      return {title: t('setlists.conflict.deletedTitle'), text: t('setlists.conflict.deletedText')};
    }
    return draft.errorCode === 'version_conflict'
      ? {title: t('setlists.conflict.title', {name: editorName}), text: t('setlists.conflict.text')}
      : {title: t('setlists.conflict.refusedTitle'), text: getErrorCodeText(draft.errorCode)};
  }

  return (
    <View style={styles.container}>
      <Banner
        {...getBannerTexts()}
        tone="danger"
        icon="alert-circle-outline"
        action={{label: t('setlists.conflict.compare'), onPress: () => setSheet({isOpen: true})}}
      />
      <BottomSheet
        title={t('setlists.conflict.sheetTitle')}
        isOpen={sheet.isOpen}
        onClose={() => closeSheet()}
        onClosed={applyResolution}>
        <Row style={styles.versions}>
          <VersionColumn title={t('setlists.conflict.yours')} content={draft.content} />
          {stored && (
            <VersionColumn
              title={t('setlists.conflict.theirs', {name: editorName})}
              content={stored}
            />
          )}
        </Row>
        <Row>
          {stored && (
            <Button
              variant="tonal"
              label={t('setlists.conflict.keepYours')}
              onPress={() => closeSheet('overwrite')}
              style={flexStyles.fill}
            />
          )}
          <Button
            variant="tonal"
            label={t(stored ? 'setlists.conflict.keepTheirs' : 'setlists.conflict.discard')}
            onPress={() => closeSheet('discard')}
            style={flexStyles.fill}
          />
        </Row>
        <Button
          label={t(stored ? 'setlists.conflict.keepBoth' : 'setlists.conflict.saveAsNew')}
          onPress={() => closeSheet('copy')}
        />
      </BottomSheet>
    </View>
  );
}

function VersionColumn({title, content}: {title: string; content: SetlistContent}) {
  const {column} = useStyles();
  const songsById = useAppSelector(selectSongsById);
  return (
    <View style={column}>
      <Text variant="overline" color="textMuted" role="heading">
        {title}
      </Text>
      <Text variant="label" weight="semiBold">
        {content.name}
      </Text>
      {buildOutline(content.items, songsById).rows.map(row => (
        <Text key={row.item.id} variant="caption">
          {joinDetails(
            getNumberedRowTitle(row),
            row.type === 'song' ? row.key : formatRowDuration(row),
            row.item.note,
          )}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: 10},
  versions: {alignItems: 'stretch'},
});

const useStyles = createStyles(({colors}) => ({
  column: {
    flex: 1,
    gap: 4,
    padding: 12,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceVariant,
  },
}));
