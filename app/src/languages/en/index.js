import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import notifications from './notifications.json';
import signIn from './signIn.json';

export default {common, errors, format, notifications, signIn};
