import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import media from './media.json';
import newReport from './newReport.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import reports from './reports.json';
import shifts from './shifts.json';
import signIn from './signIn.json';
import tasks from './tasks.json';

export default {
  common,
  errors,
  format,
  media,
  newReport,
  notifications,
  outbox,
  reports,
  shifts,
  signIn,
  tasks,
};
