import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  ChipRow,
  EmptyState,
  FilterChip,
  ListScreen,
  ScreenHeader,
  SearchField,
} from '../../components';
import {
  FileMenuSheet,
  FileRow,
  FileSourceSheet,
  UploadList,
  useFileUploads,
} from '../../components/files';
import type {FileMenu} from '../../components/files';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {selectBandFiles} from '../../core/files/fileSelectors';
import {filterFiles} from '../../domain/files';
import type {FileFilter} from '../../domain/files';
import {useAppSelector, useMemberNames} from '../../hooks';

const filterKinds = ['all', 'audio', 'document', 'image', 'video'] as const;
const emptyFilter: FileFilter = {query: '', kind: 'all'};

function FilterControls({
  filter,
  onChange,
}: {
  filter: FileFilter;
  onChange(filter: FileFilter): void;
}) {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        autoFocus
        placeholder={t('files.search')}
        value={filter.query}
        onChangeText={query => onChange({...filter, query})}
      />
      <ChipRow>
        {filterKinds.map(kind => (
          <FilterChip
            key={kind}
            label={t(`files.kinds.${kind}`)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({...filter, kind})}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function FilesScreen() {
  const {t} = useTranslation();
  const files = useAppSelector(selectBandFiles);
  const isOffline = useAppSelector(selectIsOffline);
  const {getFullName} = useMemberNames();
  const fileUploads = useFileUploads();
  const [filter, setFilter] = useState<FileFilter>();
  const [menu, setMenu] = useState<FileMenu>();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const hasUploads = fileUploads.uploads.length > 0;

  const sections = useMemo(
    () => [
      filter
        ? {title: t('files.results'), items: filterFiles(files, filter, getFullName)}
        : {title: t('files.recent'), items: files},
    ],
    [files, filter, getFullName, t],
  );

  const searchAction = filter
    ? ({icon: 'close', label: t('files.closeSearch'), onPress: () => setFilter(undefined)} as const)
    : ({icon: 'magnify', label: t('files.search'), onPress: () => setFilter(emptyFilter)} as const);

  return (
    <>
      <ListScreen
        isRefreshable
        offlineText={t('files.listOfflineText')}
        header={
          <ScreenHeader
            title={t('files.title')}
            subtitle={files.length > 0 ? t('files.count', {count: files.length}) : undefined}
            actions={files.length > 0 || filter ? [searchAction] : []}
          />
        }
        listHeader={
          (!!filter || hasUploads) && (
            <>
              {filter && <FilterControls filter={filter} onChange={setFilter} />}
              <UploadList uploads={fileUploads.uploads} />
            </>
          )
        }
        sections={sections}
        renderItem={file => (
          <FileRow file={file} onOpenMenu={() => setMenu({file, isOpen: true})} />
        )}
        emptyState={
          files.length > 0 ? (
            <EmptyState
              icon="magnify"
              title={t('files.noMatchTitle')}
              text={t('files.noMatchText')}
              action={{
                label: t('common.clearFilters'),
                variant: 'tonal',
                onPress: () => setFilter(emptyFilter),
              }}
            />
          ) : (
            !hasUploads && (
              <EmptyState
                icon="folder-music-outline"
                title={t('files.emptyTitle')}
                text={t('files.emptyText')}
              />
            )
          )
        }
        footer={
          <ActionBar>
            <Button
              icon="tray-arrow-up"
              label={t('files.upload')}
              isDisabled={isOffline}
              onPress={() => setIsSourceSheetOpen(true)}
            />
          </ActionBar>
        }
      />
      <FileSourceSheet
        fileUploads={fileUploads}
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      {menu && <FileMenuSheet {...menu} onClose={() => setMenu({...menu, isOpen: false})} />}
    </>
  );
}
