import {enums} from '@saaf/api-client';
import {readMessages} from './createTranslator';

/** Returns each message's dotted key, followed by its placeholders. */
function listSignatures(messages, prefix = '') {
  return Object.entries(messages)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [prefix + key, ...(value.match(/{{\w+/g) ?? []).sort()].join(' ')
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();
}

const english = readMessages('en');

test('Hindi has the same keys and placeholders as English', () => {
  expect(listSignatures(readMessages('hi'))).toEqual(listSignatures(english));
});

test.each([
  ['ReportStatus', english.common.status],
  ['ReportCategory', english.common.category],
  ['Role', english.common.role],
  ['FacilityType', english.common.facilityType],
  ['CleanlinessStatus', english.common.cleanliness],
  ['ReportQueue', english.complaints.queues],
  ['ReportAction', english.complaints.timeline],
  ['BlockReason', english.complaints.blockReason],
  ['ReviewReason', english.complaints.review.reasons],
  ['AlertDeliveryStatus', english.alerts.delivery],
  ['AccessibilityFeature', english.facilities.accessibility],
  ['AuditAction', english.auditLog.action],
  ['FieldErrorCode', english.errors.fields],
])('every %s has a message', (enumName, messages) => {
  expect(enums[enumName].filter(value => !(value in messages))).toEqual([]);
});
