export * from './AttachmentCard';
export * from './AttachmentTray';
export * from './FileRow';
export * from './FileSourceSheet';
export * from './UploadCard';
export * from './useFileActions';
export * from './useFileUploads';
export * from './usePhotoPicker';
