import {defaultPosition} from '../../../dev/device/createDeviceState';

const metersPerDegree = 111_195.08;

/** Returns the point `meters` north of the fake device's default position. */
export function getPointNorth(meters) {
  return {
    lat: defaultPosition.lat + meters / metersPerDegree,
    lon: defaultPosition.lon,
  };
}

/** Returns a submitted report at the default position, with `overrides` applied. */
export function buildReport(overrides) {
  return {
    id: 'report-1',
    reference: '7K3M9Q',
    category: 'garbage_pile',
    description: '',
    photoUrls: [],
    ...defaultPosition,
    address: 'Near the market',
    zoneName: 'Ward 1',
    status: 'submitted',
    createdAt: '2027-01-11T08:42:00+05:30',
    dueAt: '2027-01-13T08:42:00+05:30',
    reopenCount: 0,
    affectedCount: 0,
    isAuthor: true,
    isFollowing: false,
    availableActions: ['withdraw'],
    timeline: [],
    ...overrides,
  };
}

/** Returns an accepted task, with `overrides` applied. */
export function buildTask(overrides) {
  return {
    id: 'task-1',
    status: 'accepted',
    availableActions: ['start', 'block'],
    report: buildReport(),
    ...overrides,
  };
}
