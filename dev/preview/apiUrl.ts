/** The `apiUrl` query parameter lets one preview build serve several servers. */
export const apiUrl: string =
  new URLSearchParams(location.search).get('apiUrl') ??
  import.meta.env.VITE_API_URL;
