import {getPointNorth} from '../../../__tests__/support/reportFactories';
import {draftFixReceived, reportDraftSlice} from '../../store/reportDraftSlice';
import {getDistanceMeters} from '../geo';
import {
  createDraftFromItem,
  createReportEntry,
  findMissingPart,
  isLocationExpired,
  limitPin,
} from '../reportDraft';

const fix = getPointNorth(0);
const photo = {path: 'media/a.jpg'};

function buildDraft(overrides) {
  const location = {pin: fix, fix, isManual: false, updatedAtMs: 0};
  return {
    category: 'other',
    description: '',
    photos: [],
    voiceNote: null,
    location,
    ...overrides,
  };
}

describe('findMissingPart', () => {
  test.each([
    ['a photo', {photos: [photo]}, null],
    ['a voice note', {voiceNote: {path: 'media/a.m4a'}}, null],
    ['10 characters', {description: '1234567890'}, null],
    ['9 characters between spaces', {description: '  123456789  '}, 'evidence'],
    ['5 code points of 2 UTF-16 units', {description: '🗑🗑🗑🗑🗑'}, 'evidence'],
    ['no category', {photos: [photo], category: null}, 'category'],
    ['no location', {photos: [photo], location: null}, 'location'],
  ])('a draft with %s', (_, overrides, expected) => {
    expect(findMissingPart(buildDraft(overrides))).toBe(expected);
  });
});

describe('limitPin', () => {
  test('keeps a pin within 200 m', () => {
    const expected = getPointNorth(199.9);

    expect(limitPin(expected, fix)).toBe(expected);
  });

  test.each([0.002, 0.05, 1])(
    'moves a pin %f degrees away to just inside 200 m',
    degrees => {
      const pin = limitPin(
        {lat: fix.lat - degrees, lon: fix.lon + degrees},
        fix,
      );

      expect(Math.ceil(getDistanceMeters(fix, pin))).toBe(200);
    },
  );
});

describe('the location of a draft', () => {
  test('a late fix does not move a pin that was dragged 150 m', () => {
    const expected = getPointNorth(150);
    const draft = buildDraft({location: {pin: expected, fix, isManual: true}});

    const actual = reportDraftSlice.reducer(
      draft,
      draftFixReceived(getPointNorth(10)),
    );

    expect(createReportEntry(actual).payload).toMatchObject(expected);
  });

  test('expires after a minute in an empty draft', () => {
    expect(isLocationExpired(buildDraft(), 60_001)).toBe(true);
  });

  test('never expires in a draft with a photo', () => {
    expect(isLocationExpired(buildDraft({photos: [photo]}), 86_400_000)).toBe(
      false,
    );
  });

  test('keeps its fix when a refused report is edited', () => {
    const entry = createReportEntry(buildDraft({photos: [photo]}));

    expect(createDraftFromItem(entry, 0).location.fix).toEqual(fix);
  });
});
