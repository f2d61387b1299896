export interface PhotoLibrary {}
export const photoLibrary: PhotoLibrary = {};
