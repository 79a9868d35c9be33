/** The query of a signed URL changes with every response, so the cache key leaves it out. */
export function createImageSource(signedUrl: string): { uri: string; cacheKey: string } {
  return { uri: signedUrl, cacheKey: signedUrl.replace(/\?.*/, '') };
}
