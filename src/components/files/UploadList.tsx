import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {uploadsRemoved} from '../../core/files/uploadsSlice';
import type {Upload} from '../../core/files/uploadsSlice';
import {useAppDispatch} from '../../hooks';
import {IconButton} from '../controls/Button';
import {IconTile} from '../display/Tiles';
import {RowCard} from '../layout/Card';
import {ListRow} from '../layout/ListRow';
import {UploadCard} from './UploadCard';

const MAX_CARD_COUNT = 5;

/** A card for each of the first uploads, and one row for the rest. */
export function UploadList({uploads}: {uploads: Upload[]}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const remainingIds = uploads.slice(MAX_CARD_COUNT).map(upload => upload.id);
  const count = remainingIds.length;
  return (
    <>
      {uploads.slice(0, MAX_CARD_COUNT).map(upload => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {count > 0 && (
        <RowCard>
          <ListRow
            title={t('files.moreUploads', {count})}
            leading={<IconTile icon="tray-full" tone="neutral" />}
            accessory={
              <IconButton
                icon="close"
                color="textMuted"
                label={t('files.cancelMoreUploads', {count})}
                style={styles.cancelButton}
                onPress={() => dispatch(uploadsRemoved(remainingIds))}
              />
            }
          />
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({cancelButton: {marginRight: -10}});
