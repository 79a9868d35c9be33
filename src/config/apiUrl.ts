/** Returns the API address that the bundler inlined from the environment. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return apiUrl;
}
