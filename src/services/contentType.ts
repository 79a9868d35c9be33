const CONTENT_TYPES_BY_EXTENSION: Record<string, string> = {
  mp4: 'video/mp4',
  mov: 'video/quicktime',
};

export function inferContentType(uri: string): string {
  const extension = uri.slice(uri.lastIndexOf('.') + 1).toLowerCase();
  return CONTENT_TYPES_BY_EXTENSION[extension] ?? 'application/octet-stream';
}

/** The iOS player identifies a local file's container by its extension. */
export function getVideoExtension(contentType: string): string {
  return contentType === CONTENT_TYPES_BY_EXTENSION.mov ? 'mov' : 'mp4';
}
