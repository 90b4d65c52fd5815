const secondsPerHour = 3600;

/**
 * Gives `city` four reports from the past week, and returns them by SLA result.
 * The server's clock ends at the present.
 */
export async function addSlaHistory(city) {
  const setHoursAgo = hours =>
    city.server.setClockOffset(-hours * secondsPerHour);
  await setHoursAgo(100);
  const met = await city.addReport();
  const late = await city.addReport({category: 'water_leak'});
  const overdue = await city.addReport({category: 'blocked_drain'});
  await setHoursAgo(90);
  await city.resolveReport(met);
  await setHoursAgo(40);
  await city.resolveReport(late);
  await setHoursAgo(0);
  const notYetDue = await city.addReport({category: 'other'});
  return {met, late, overdue, notYetDue};
}
