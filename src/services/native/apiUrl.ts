/** Validates the API_URL setting of a release build and drops trailing slashes. */
export function parseReleaseApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, got "${apiUrl ?? ''}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
