import {Inbox} from 'lucide-react';

/**
 * Every page, in the sidebar's order. Its label is `pages.<path>` in the
 * `shell` namespace.
 *
 * @type {Array<{
 *   path: string,
 *   icon: import('react').ElementType,
 *   isAdminOnly?: boolean,
 *   load: () => Promise<import('react').ComponentType>,
 * }>}
 */
export const pages = [
  {
    path: 'complaints',
    icon: Inbox,
    load: async () =>
      (await import('./pages/complaints/ComplaintsPage')).ComplaintsPage,
  },
];
