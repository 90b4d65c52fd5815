import {saveScreenshot, test} from '../support/fixtures';

for (const language of ['en', 'hi']) {
  test(`public facility page, ${language}`, async ({server, openPage}) => {
    const {api} = await server.signIn('admin@example.test');
    const {items} = await api.listFacilityRecords({
      query: {status: 'needs_attention'},
    });
    const page = await openPage({viewport: {width: 360, height: 780}});

    await page.goto(`${items[0].publicUrl}?lang=${language}`);

    await saveScreenshot(page, `public/facility.${language}`);
  });
}
