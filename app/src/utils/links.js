/** The scheme of deep links, which notifications and QR code pages open. */
export const linkPrefix = 'saaf://';

const itemRoutes = new Map([
  ['reports', {name: 'ReportDetail', idParam: 'reportId'}],
  ['tasks', {name: 'TaskDetail', idParam: 'taskId'}],
  ['facilities', {name: 'FacilityDetail', idParam: 'facilityId'}],
  ['f', {name: 'FacilityDetail', idParam: 'facilityId'}],
  ['alerts', {name: 'AlertDetail', idParam: 'alertId'}],
]);

const pageRoutes = new Map([
  ['notifications', {name: 'Notifications'}],
  ['schedule', {name: 'Tabs', params: {screen: 'ScheduleTab'}, pop: true}],
]);

const linkPattern =
  /^(?:saaf:\/\/|https?:\/\/[^/]+\/)(\w+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/;

/**
 * Returns the route that a `saaf://` link or a QR code's `https://host/f/{id}` link opens, or
 * null. No link can start an emergency alert.
 */
export function findLinkRoute(url) {
  const [, resource, id] = linkPattern.exec(url) ?? [];
  if (!id) {
    return pageRoutes.get(resource) ?? null;
  }
  const route = itemRoutes.get(resource);
  return route ? {name: route.name, params: {[route.idParam]: id}} : null;
}
