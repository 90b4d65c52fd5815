import {enums} from '@saaf/api-client';
import {format, isMatch, parseISO, subDays} from 'date-fns';

const dateFormat = 'yyyy-MM-dd';

/** The preset periods, as the number of days that end today. */
export const dayCountByPeriod = {
  today: 1,
  last7Days: 7,
  last30Days: 30,
  last90Days: 90,
  last365Days: 365,
};

function parseDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isMatch(text, dateFormat)
    ? text
    : undefined;
}

function parsePeriod(params, {defaultPeriod, today}) {
  const from = parseDate(params.get('from'));
  const to = parseDate(params.get('to'));
  if (from || to) {
    return {period: 'custom', from, to};
  }
  const period = Object.hasOwn(dayCountByPeriod, params.get('period'))
    ? params.get('period')
    : defaultPeriod;
  if (period === 'anyTime') {
    return {period};
  }
  const firstDay = subDays(parseISO(today), dayCountByPeriod[period] - 1);
  return {period, from: format(firstDay, dateFormat), to: today};
}

/**
 * Reads the report filter from URL parameters, ignoring unknown values.
 * `filter` holds the API's query parameters.
 *
 * @param {URLSearchParams} params
 * @param {{defaultPeriod: string, today: string}} options
 */
export function parseReportFilter(params, options) {
  const listKnownValues = (name, knownValues) =>
    knownValues.filter(value => params.getAll(name).includes(value));
  const {period, from, to} = parsePeriod(params, options);
  return {
    period,
    filter: {
      zoneId: params.getAll('zoneId'),
      status: listKnownValues('status', enums.ReportStatus),
      category: listKnownValues('category', enums.ReportCategory),
      from,
      to,
    },
  };
}
