import {randomInt, randomUUID} from 'node:crypto';

const metersPerDegree = 111_195;
const zoneHalfSideDegrees = 0.02;
const zoneSpacingDegrees = 0.25;
const zonesPerRow = 20;

let createdZoneCount = 0;

/** Returns the point `meters` north of `point`. */
export function moveNorth(point, meters) {
  return {lat: point.lat + meters / metersPerDegree, lon: point.lon};
}

/** Returns a GeoJSON square of about 4 km a side around `center`. */
export function createSquare({lat, lon}, halfSide = zoneHalfSideDegrees) {
  const [west, east] = [lon - halfSide, lon + halfSide];
  const [south, north] = [lat - halfSide, lat + halfSide];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {type: 'Polygon', coordinates: [ring]};
}

/** Returns an e-mail address that has no account yet. */
export function createEmailAddress(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.test`;
}

/** One test's own zone, 25 km from any other, with an area and accounts. */
export class City {
  /** @param {import('./server').Server} server */
  constructor(server) {
    this.server = server;
  }

  /** Sets `center`, `zone`, `area`, `admin`, `supervisor`, `worker` and `citizen`. */
  async create() {
    const zoneIndex = createdZoneCount++;
    this.center = {
      lat: 15 + Math.floor(zoneIndex / zonesPerRow) * zoneSpacingDegrees,
      lon: 75 + (zoneIndex % zonesPerRow) * zoneSpacingDegrees,
    };
    this.admin = await this.server.signIn('admin@example.test');
    this.zone = await this.admin.api.createZone({
      body: {
        name: `Ward ${101 + zoneIndex}`,
        polygon: createSquare(this.center),
      },
    });
    this.area = await this.admin.api.createArea({
      body: {name: `Sector ${101 + zoneIndex}`, ...this.center},
    });
    [this.supervisor, this.worker, this.citizen] = await Promise.all([
      this.addStaff('supervisor', 'Meera Rao'),
      this.addStaff('worker', 'Lakshmi Devi'),
      this.addCitizen(),
    ]);
    return this;
  }

  addCitizen() {
    return this.server.signIn(createEmailAddress('citizen'));
  }

  async addStaff(role, displayName, zoneIds = [this.zone.id]) {
    const destination = createEmailAddress(role);
    await this.admin.api.registerUser({
      body: {destination, displayName, role, zoneIds},
    });
    return this.server.signIn(destination);
  }

  addFacility(values) {
    return this.admin.api.createFacility({
      body: {type: 'toilet', name: 'Market Toilet', ...this.center, ...values},
    });
  }

  /** Uploads a new illustration as `account`, and returns its URL. */
  async uploadPhoto(account, stage = 'before') {
    const query = `category=garbage_pile&stage=${stage}&seed=${randomInt(1e9)}`;
    const image = await fetch(`${this.server.inboxUrl}/illustration?${query}`);
    const body = new FormData();
    body.append('file', await image.blob(), 'photo.jpg');
    return (await account.api.uploadMedia({body})).url;
  }

  async addReport(values, author = this.citizen) {
    const photoUrls = [await this.uploadPhoto(author)];
    return author.api.createReport({
      body: {category: 'garbage_pile', photoUrls, ...this.center, ...values},
    });
  }

  /** Assigns `report` to `worker`, and returns the worker's task. */
  async assignReport(report, worker = this.worker) {
    await this.supervisor.api.assignReport({
      path: {id: report.id},
      body: {workerId: worker.user.id},
    });
    const {items} = await worker.api.listTasks();
    return items.find(task => task.reportId === report.id);
  }

  /** Assigns, starts and completes `report` at its own position. */
  async resolveReport(report, worker = this.worker) {
    const path = {id: (await this.assignReport(report, worker)).id};
    const position = {lat: report.lat, lon: report.lon};
    const beforePhotoUrl = await this.uploadPhoto(worker, 'before');
    await worker.api.startTask({path, body: {beforePhotoUrl, ...position}});
    const afterPhotoUrl = await this.uploadPhoto(worker, 'after');
    await worker.api.completeTask({path, body: {afterPhotoUrl, ...position}});
  }
}
