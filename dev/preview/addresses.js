const query = new URLSearchParams(window.location.search);

/** The server's base URL. A query parameter overrides the environment. */
export const apiUrl =
  query.get('apiUrl') ??
  import.meta.env.VITE_API_URL ??
  'http://127.0.0.1:8080';

/** The base URL of the dev inbox. A query parameter overrides the environment. */
export const inboxUrl =
  query.get('inboxUrl') ??
  import.meta.env.VITE_INBOX_URL ??
  'http://127.0.0.1:8025';
