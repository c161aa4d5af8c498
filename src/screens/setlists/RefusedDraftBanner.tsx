import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components';
import {setlistDraftDiscarded} from '../../core/setlists/setlistDraftsSlice';
import type {SetlistDraft} from '../../core/setlists/setlistDraftsSlice';
import {overwriteSetlist} from '../../core/setlists/setlistThunks';
import {useAppDispatch, useMemberNames, useRecord} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {VersionsSheet} from './VersionsSheet';
import type {Resolution} from './VersionsSheet';

interface RefusedDraftBannerProps {
  draft: SetlistDraft;
  /** Saves the draft as a new setlist. */
  onCopy(): void;
}

/** Says why draft is not saved, and opens the comparison with the stored setlist. */
export function RefusedDraftBanner({draft, onCopy}: RefusedDraftBannerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const stored = useRecord('setlists', draft.setlistId);
  const [sheet, setSheet] = useState<{isOpen: boolean; resolution?: Resolution}>({isOpen: false});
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
        action={{
          label: t(stored ? 'setlists.conflict.compare' : 'setlists.conflict.deletedAction'),
          onPress: () => setSheet({isOpen: true}),
        }}
      />
      <VersionsSheet
        draftContent={draft.content}
        stored={stored}
        isOpen={sheet.isOpen}
        onClose={resolution => setSheet({isOpen: false, resolution})}
        onClosed={applyResolution}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingBottom: 10}});
