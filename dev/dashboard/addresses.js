/** The dev server's API. */
export const apiUrl = import.meta.env.VITE_API_URL ?? 'http://localhost:8080';

/** The dev inbox, which lists the messages of the fake SMS and mail gateways. */
export const inboxUrl =
  import.meta.env.VITE_INBOX_URL ?? 'http://localhost:8025';
