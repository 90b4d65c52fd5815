import {captureEachVariant} from '../../support/captureDashboard';

/** Each page, with the text key of the button that opens each of its dialogs. */
const pagesByName = {
  zones: {path: '/zones', dialogs: {form: 'zones:add'}},
  areas: {path: '/zones?tab=areas', dialogs: {form: 'areas:add'}},
  facilities: {
    path: '/facilities',
    dialogs: {form: 'facilities:add', qr: 'facilities:qr.action'},
  },
  schedules: {
    path: '/schedules',
    dialogs: {calendar: 'schedules:calendar.title'},
  },
  'schedule-changes': {
    path: '/schedules?tab=changes',
    dialogs: {form: 'scheduleChanges:add'},
  },
  'help-centers': {
    path: '/help-centers',
    dialogs: {form: 'helpCenters:add', 'test-sms': 'helpCenters:test.label'},
  },
  sources: {path: '/sources', dialogs: {form: 'sources:add'}},
  users: {path: '/users', dialogs: {form: 'users:add'}},
  comments: {path: '/comments?filter=all'},

  setup: {path: '/setup'},
};

captureEachVariant('administration pages', 'admin', async tools => {
  const {dashboard, page, capture, clickButton} = tools;
  for (const [name, {path, dialogs = {}}] of Object.entries(pagesByName)) {
    await dashboard.open(path);
    await capture(name);
    for (const [dialogName, buttonKey] of Object.entries(dialogs)) {
      await clickButton(buttonKey);
      await capture(`${name}-${dialogName}`);
      await page.keyboard.press('Escape');
    }
  }
});

captureEachVariant('schedule form', 'admin', async tools => {
  const {dashboard, capture, clickButton, getText} = tools;
  const {dialog} = dashboard;
  await dashboard.open('/schedules');
  await clickButton('schedules:add');
  await dialog
    .getByLabel(getText('schedules:recurrence'))
    .selectOption('nth_weekday');
  await clickButton('common:save', dialog);
  await capture('schedules-form-errors');

  await dialog.getByRole('combobox').first().click();
  await capture('schedules-area-picker');
});

captureEachVariant('API keys and their audit entries', 'admin', async tools => {
  const {dashboard, capture, clickButton, getText} = tools;
  const {dialog} = dashboard;
  await dashboard.open('/api-keys');
  await clickButton('apiKeys:issue.action');
  await dialog.getByRole('textbox').fill('City call center');
  await clickButton('apiKeys:issue.action', dialog);
  await dialog.getByText(getText('apiKeys:issued.warning')).waitFor();
  await capture('api-keys-issued');

  await clickButton('common:done', dialog);
  await capture('api-keys');

  await dashboard.open('/audit-log');
  await capture('audit-log');
});
