import {
  BookMarked,
  CalendarDays,
  ChartColumn,
  FileDown,
  Inbox,
  KeyRound,
  LandPlot,
  LifeBuoy,
  ListChecks,
  MapIcon,
  MessagesSquare,
  ScrollText,
  Siren,
  Toilet,
  Upload,
  UserRoundCog,
  UsersRound,
} from 'lucide-react';

/**
 * Every page, in the sidebar's order. Its label is `pages.<path>` in the
 * `shell` namespace. Administrators find the `isAdminOnly` and
 * `isAdminEditable` pages under Administration.
 *
 * @type {Array<{
 *   path: string,
 *   icon: import('react').ElementType,
 *   isAdminOnly?: boolean,
 *   isAdminEditable?: boolean,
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
  {
    path: 'alerts',
    icon: Siren,
    load: async () => (await import('./pages/alerts/AlertsPage')).AlertsPage,
  },
  {
    path: 'heatmap',
    icon: MapIcon,
    load: async () =>
      (await import('./pages/analytics/heatmap/HeatmapPage')).HeatmapPage,
  },
  {
    path: 'metrics',
    icon: ChartColumn,
    load: async () =>
      (await import('./pages/analytics/metrics/MetricsPage')).MetricsPage,
  },
  {
    path: 'reports',
    icon: FileDown,
    load: async () =>
      (await import('./pages/analytics/reports/ReportsPage')).ReportsPage,
  },
  {
    path: 'workers',
    icon: UsersRound,
    load: async () =>
      (await import('./pages/analytics/workers/WorkersPage')).WorkersPage,
  },
  {
    path: 'zones',
    icon: LandPlot,
    isAdminOnly: true,
    load: async () => (await import('./pages/zones/ZonesPage')).ZonesPage,
  },
  {
    path: 'facilities',
    icon: Toilet,
    isAdminEditable: true,
    load: async () =>
      (await import('./pages/facilities/FacilitiesPage')).FacilitiesPage,
  },
  {
    path: 'schedules',
    icon: CalendarDays,
    isAdminOnly: true,
    load: async () =>
      (await import('./pages/schedules/SchedulesPage')).SchedulesPage,
  },
  {
    path: 'help-centers',
    icon: LifeBuoy,
    isAdminOnly: true,
    load: async () =>
      (await import('./pages/helpCenters/HelpCentersPage')).HelpCentersPage,
  },
  {
    path: 'sources',
    icon: BookMarked,
    isAdminOnly: true,
    load: async () => (await import('./pages/sources/SourcesPage')).SourcesPage,
  },
  {
    path: 'users',
    icon: UserRoundCog,
    isAdminOnly: true,
    load: async () => (await import('./pages/users/UsersPage')).UsersPage,
  },
  {
    path: 'comments',
    icon: MessagesSquare,
    isAdminOnly: true,
    load: async () =>
      (await import('./pages/comments/CommentsPage')).CommentsPage,
  },
  {
    path: 'import',
    icon: Upload,
    isAdminOnly: true,
    load: async () => (await import('./pages/import/ImportPage')).ImportPage,
  },
  {
    path: 'api-keys',
    icon: KeyRound,
    isAdminOnly: true,
    load: async () => (await import('./pages/apiKeys/ApiKeysPage')).ApiKeysPage,
  },
  {
    path: 'audit-log',
    icon: ScrollText,
    isAdminOnly: true,
    load: async () =>
      (await import('./pages/auditLog/AuditLogPage')).AuditLogPage,
  },
  {
    path: 'setup',
    icon: ListChecks,
    isAdminOnly: true,
    load: async () => (await import('./pages/setup/SetupPage')).SetupPage,
  },
];
