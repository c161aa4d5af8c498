import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {createSetlist} from '../../core/setlists/setlistThunks';
import type {SetlistContent} from '../../domain/setlists';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {NameSheet} from './NameSheet';

interface CreateSetlistSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** The suggested name, and the items of the new setlist. */
  content: SetlistContent;
  /** Runs after the sheet has closed. */
  onCreated(setlistId: string): void;
}

export function CreateSetlistSheet({content, onCreated, ...props}: CreateSetlistSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  // One ID for all attempts, so that a retry after a lost response creates no second setlist.
  const attempt = useRef<{setlistId: string; isStored: boolean}>(null);

  async function submitName({name}: {name: string}) {
    const current = (attempt.current ??= {setlistId: createUuid(), isStored: false});
    await dispatch(createSetlist(current.setlistId, {name, items: content.items}));
    current.isStored = true;
  }

  function finishAttempt() {
    if (attempt.current?.isStored) {
      onCreated(attempt.current.setlistId);
    }
    attempt.current = null;
  }

  return (
    <NameSheet
      {...props}
      submitLabel={t('setlists.create')}
      hint={isOffline ? t('setlists.createOfflineText') : undefined}
      isSubmitDisabled={isOffline}
      initialValues={{name: content.name}}
      onSubmit={submitName}
      onClosed={finishAttempt}
    />
  );
}
