import {millisecondsInHour} from 'date-fns/constants';
import {linkPrefix} from './links';

/** The icon, badge tone and color token of each waste type. */
export const wasteTypeStyles = {
  wet: {icon: 'leaf', tone: 'accent', color: 'textAccent'},
  dry: {icon: 'recycle', tone: 'info', color: 'info'},
  mixed: {icon: 'trash', tone: 'warning', color: 'warning'},
  hazardous: {icon: 'biohazard', tone: 'danger', color: 'textDanger'},
};

/** Returns each waste type of `collections` once, in order. */
export function listWasteTypes(collections) {
  return [...new Set(collections.map(collection => collection.wasteType))];
}

/** Returns the first of `days` with a collection after `nowMs`, with only those collections. */
export function findNextCollectionDay(days, nowMs) {
  return days
    .map(day => ({
      ...day,
      collections: day.collections.filter(
        ({startsAt}) => Date.parse(startsAt) > nowMs,
      ),
    }))
    .find(day => day.collections.length > 0);
}

/**
 * Returns one reminder per collection day, at `reminderHour` on the day before, in the city's time.
 * @returns {import('../services/deviceServices').ScheduledNotification[]}
 */
export function planReminders({days, reminderHour, t, formatTimeOfDay}) {
  const describeCollection = ({wasteType, startTime}) =>
    t('schedule:reminders.slot', {
      wasteType: t(`schedule:wasteTypes.${wasteType}`),
      time: formatTimeOfDay(startTime),
    });

  return days
    .filter(day => day.collections.length > 0)
    .map(day => ({
      id: `collection-${day.date}`,
      channel: {id: 'reminders', name: t('schedule:reminders.channelName')},
      title: t('schedule:reminders.title'),
      body: day.collections.map(describeCollection).join(', '),
      url: `${linkPrefix}schedule`,
      fireAtMs:
        Date.parse(day.reminderBaseAt) + reminderHour * millisecondsInHour,
    }));
}
