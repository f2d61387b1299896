export const previewPhotoLibrary = {};
