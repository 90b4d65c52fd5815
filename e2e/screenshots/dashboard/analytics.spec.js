import {captureEachVariant} from '../../support/captureDashboard';
import {startDownload} from '../../support/downloads';

captureEachVariant('analytics', 'supervisor', async tools => {
  const {dashboard, page, directory, capture} = tools;
  await dashboard.open('/heatmap');
  await capture('heatmap');

  await dashboard.open('/metrics');
  await capture('metrics');
  await capture('metrics-whole-page', 4000);

  await dashboard.open('/workers');
  await capture('workers');
  await page.getByRole('cell').getByRole('button').first().click();
  await capture('workers-shifts');

  await dashboard.open('/reports');
  await capture('reports');
  const download = await startDownload(page, /PDF/);
  await download.saveAs(`screenshots/${directory}/report.pdf`);
});
