import {findLinkRoute} from '../links';

const facilityRoute = {name: 'FacilityDetail', params: {facilityId: 'a-1'}};

test.each([
  ['saaf://facilities/a-1', facilityRoute],
  ['https://saaf.example/f/a-1?source=qr', facilityRoute],
  ['saaf://reports/b-2', {name: 'ReportDetail', params: {reportId: 'b-2'}}],
  ['saaf://tasks/c-3/', {name: 'TaskDetail', params: {taskId: 'c-3'}}],
])('%s opens its item', (url, expected) => {
  expect(findLinkRoute(url)).toEqual(expected);
});

test.each([
  'saaf://emergency',
  'saaf://reports',
  'saaf://reports/a/b',
  'saaf://constructor/a',
  'mailto:a@example.test',
])('%s opens nothing', url => {
  expect(findLinkRoute(url)).toBeNull();
});
