import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, SectionHeader} from '../../components';
import type {ListSection} from '../../components';
import {
  FileMenuSheet,
  FileRow,
  FileSourceSheet,
  UploadList,
  useFileUploads,
} from '../../components/files';
import type {FileMenu} from '../../components/files';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {selectSongFiles} from '../../core/files/fileSelectors';
import {useAppSelector} from '../../hooks';
import type {FileItem} from '../../services/api';

const ADD_FILE_ITEM = {id: 'addFile'} as const;

type FileListItem = FileItem | typeof ADD_FILE_ITEM;

interface SongFileList {
  /** The title, and the uploads that are under way. */
  heading: ReactNode;
  sections: ListSection<FileListItem>[];
  renderItem(item: FileListItem): ReactNode;
  sheets: ReactNode;
}

/** Returns the files of songId, and the row that adds one, as the parts of a ListScreen. */
export function useSongFileList(songId: string): SongFileList {
  const {t} = useTranslation();
  const files = useAppSelector(state => selectSongFiles(state, songId));
  const isOffline = useAppSelector(selectIsOffline);
  const fileUploads = useFileUploads({songId});
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [menu, setMenu] = useState<FileMenu>();
  const sections = useMemo(() => [{items: [ADD_FILE_ITEM, ...files]}], [files]);

  return {
    heading: (
      <>
        <SectionHeader title={t('files.title')} />
        <UploadList uploads={fileUploads.uploads} />
      </>
    ),
    sections,
    renderItem: item =>
      'name' in item ? (
        <FileRow file={item} onOpenMenu={file => setMenu({file, isOpen: true})} />
      ) : (
        <ListRow
          title={t('files.addToSong')}
          subtitle={t(isOffline ? 'common.needsConnection' : 'files.addToSongHint')}
          titleColor="primary"
          leading={<IconTile icon="paperclip" />}
          disabled={isOffline}
          onPress={() => setIsSourceSheetOpen(true)}
        />
      ),
    sheets: (
      <>
        <FileSourceSheet
          fileUploads={fileUploads}
          isOpen={isSourceSheetOpen}
          onClose={() => setIsSourceSheetOpen(false)}
        />
        {menu && <FileMenuSheet {...menu} onClose={() => setMenu({...menu, isOpen: false})} />}
      </>
    ),
  };
}
