import {captureEachVariant} from '../../support/captureDashboard';
import {test} from '../../support/fixtures';

/** One page for each distinct loading and error layout. */
const loadingPageNames = [
  'complaints',
  'alerts',
  'heatmap',
  'metrics',
  'reports',
  'zones',
  'setup',
];
const emptyPageNames = [
  ...loadingPageNames,
  'workers',
  'facilities',
  'schedules',
  'help-centers',
  'sources',
  'comments',
  'api-keys',
  'audit-log',
];

function isPageDataRequest({pathname}) {
  return !/^\/(dashboard\/|me$|config$)/.test(pathname);
}

test.use({hasOwnServer: true});

captureEachVariant('empty deployment', 'admin', async tools => {
  const {dashboard, capture} = tools;
  for (const name of emptyPageNames) {
    await dashboard.open(`/${name}`);
    await capture(`${name}-empty`);
  }
});

captureEachVariant('loading and failure', 'admin', async tools => {
  const {dashboard, page, capture, captureNow} = tools;
  for (const name of loadingPageNames) {
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    await page.route(isPageDataRequest, route =>
      failure.then(() => route.abort()),
    );
    await page.goto(`${dashboard.origin}/dashboard/${name}`);
    await page.getByRole('navigation').waitFor();
    await page.getByRole('heading', {level: 1}).waitFor();
    await captureNow(`${name}-loading`);

    failRequests();
    await capture(`${name}-error`);
  }
});
