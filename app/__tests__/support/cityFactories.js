import {defaultPosition} from '../../../dev/device/createDeviceState';

/** Returns a clean, unrated toilet at the default position, with `overrides` applied. */
export function buildFacility(overrides) {
  return {
    id: 'facility-1',
    type: 'toilet',
    name: 'Market Toilet',
    ...defaultPosition,
    hours: '',
    accessibility: [],
    cleanlinessStatus: 'clean',
    avgRating: 0,
    ratingCount: 0,
    comments: [],
    ...overrides,
  };
}

/** Returns the schedule of `areaId`, with one collection on 12 January 2027 at 07:00. */
export function buildSchedule({areaId = 'area-1', wasteType = 'wet'} = {}) {
  const collection = {
    slotId: 'slot-1',
    wasteType,
    startTime: '07:00',
    startsAt: '2027-01-12T07:00:00+05:30',
  };
  return {
    area: {id: areaId, name: 'Jayanagar'},
    sources: [],
    days: [
      {
        date: '2027-01-12',
        weekday: 2,
        reminderBaseAt: '2027-01-11T00:00:00+05:30',
        collections: [collection],
        cancellations: [],
      },
    ],
  };
}
