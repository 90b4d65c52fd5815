import areas from './areas.json';
import common from './common.json';
import emergency from './emergency.json';
import errors from './errors.json';
import facilities from './facilities.json';
import format from './format.json';
import home from './home.json';
import me from './me.json';
import media from './media.json';
import newReport from './newReport.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import reports from './reports.json';
import schedule from './schedule.json';
import shifts from './shifts.json';
import signIn from './signIn.json';
import tasks from './tasks.json';

export default {
  areas,
  common,
  emergency,
  errors,
  facilities,
  format,
  home,
  me,
  media,
  newReport,
  notifications,
  outbox,
  reports,
  schedule,
  shifts,
  signIn,
  tasks,
};
