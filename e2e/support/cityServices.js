import {randomInt} from 'node:crypto';
import {moveNorth} from './city';

/** Adds a help center with a number of its own, `distanceMeters` north of the city's center. */
export function addHelpCenter(city, name, distanceMeters) {
  const phone = `+9198${randomInt(1e7, 1e8)}`;
  return city.admin.api.createHelpCenter({
    body: {
      name,
      phone,
      smsNumber: phone,
      ...moveNorth(city.center, distanceMeters),
    },
  });
}

/** Returns the 14 schedule days of the city's area, from today in the deployment's time zone. */
export async function listScheduleDays(city) {
  const {days} = await city.citizen.api.getSchedule({
    query: {areaId: city.area.id},
  });
  return days;
}

/** Adds a weekly collection of wet waste to the city's area. */
export function addCollectionSlot(city, values) {
  return city.admin.api.createCollectionSlot({
    body: {
      areaId: city.area.id,
      wasteType: 'wet',
      startTime: '07:00',
      validFrom: '2020-01-01',
      ...values,
    },
  });
}

/** Returns the citizen's session after making the city's area their home area. */
export async function setHomeArea(city, profile) {
  const user = await city.citizen.api.updateMe({
    body: {homeAreaId: city.area.id, ...profile},
  });
  return {token: city.citizen.token, user};
}
