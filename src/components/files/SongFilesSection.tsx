import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {selectSongFiles} from '../../core/files/fileSelectors';
import {useAppSelector} from '../../hooks';
import {IconTile} from '../display/Tiles';
import {RowCard} from '../layout/Card';
import {ListRow, SectionHeader} from '../layout/ListRow';
import {FileMenuSheet, FileRow} from './FileRow';
import type {FileMenu} from './FileRow';
import {FileSourceSheet} from './FileSourceSheet';
import {UploadCard} from './UploadCard';
import {useFileUploads} from './useFileUploads';

/** The charts and recordings of a song, as children of a Screen. */
export function SongFilesSection({songId}: {songId: string}) {
  const {t} = useTranslation();
  const files = useAppSelector(state => selectSongFiles(state, songId));
  const isOffline = useAppSelector(selectIsOffline);
  const fileUploads = useFileUploads({songId});
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [menu, setMenu] = useState<FileMenu>();
  return (
    <>
      <SectionHeader title={t('files.title')} />
      {fileUploads.uploads.map(upload => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      <RowCard>
        {files.map(file => (
          <FileRow key={file.id} file={file} onOpenMenu={() => setMenu({file, isOpen: true})} />
        ))}
        <ListRow
          title={t('files.addToSong')}
          subtitle={t(isOffline ? 'common.needsConnection' : 'files.addToSongHint')}
          titleColor="primary"
          leading={<IconTile icon="paperclip" />}
          disabled={isOffline}
          onPress={() => setIsSourceSheetOpen(true)}
        />
      </RowCard>
      <FileSourceSheet
        fileUploads={fileUploads}
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      {menu && <FileMenuSheet {...menu} onClose={() => setMenu({...menu, isOpen: false})} />}
    </>
  );
}
