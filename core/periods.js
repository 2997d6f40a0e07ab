// Days and months are the site's. moment-timezone brings its own zone data, so that Hermes, browsers
// and Node agree. A `time` is an ISO string or milliseconds; a `day` is YYYY-MM-DD.
import moment from 'moment-timezone';
import { MAX_CLOCK_LEAD_MS } from './limits.js';

const DAY = 'YYYY-MM-DD';

export const timeZoneNames = () => moment.tz.names();

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone's IANA spelling, whatever its letter case, or null when there is no such zone. */
export function findTimeZone(name) {
  return moment.tz.zone(name.trim().replace(/ /g, '_'))?.name ?? null;
}

export function dayOf(time, timeZone) {
  const ms = new Date(time).getTime();
  return new Date(ms - moment.tz.zone(timeZone).utcOffset(ms) * 60_000).toISOString().slice(0, 10);
}

/** What an inspection counts for: a day (YYYY-MM-DD) or, if monthly, a month (YYYY-MM). */
export function periodOf(kind, time, timeZone) {
  const day = dayOf(time, timeZone);
  return kind === 'monthly' ? day.slice(0, 7) : day;
}

export const addDays = (day, count) => moment.utc(day).add(count, 'days').format(DAY);

/** The number of days from `from` to `to`, counting both. */
export const countDays = (from, to) => moment.utc(to).diff(moment.utc(from), 'days') + 1;

/** The instant at which a day begins at the site. */
export const startOfDay = (day, timeZone) => moment.tz(day, timeZone).toISOString();

export const lastDayOfMonth = (dayOrMonth) => moment.utc(dayOrMonth).endOf('month').format(DAY);

export const wholeMonth = (dayOrMonth) => ({
  from: `${dayOrMonth.slice(0, 7)}-01`,
  to: lastDayOfMonth(dayOrMonth),
});

/** Where a phone's time is filed. One far ahead of the server would block tomorrow's check. */
export function fileTime(claimed, receivedAt) {
  const [claim, receipt] = [new Date(claimed), new Date(receivedAt)];
  const time = claim.toISOString();
  return claim - receipt > MAX_CLOCK_LEAD_MS
    ? { time: receipt.toISOString(), claimed_at: time }
    : { time, claimed_at: null };
}

export const formatDay = (day) => moment.utc(day).format('ddd D MMM YYYY');

export const formatMonth = (dayOrMonth) => moment.utc(dayOrMonth).format('MMMM YYYY');

export const formatPeriod = (period) => (period.length === 7 ? formatMonth(period) : formatDay(period));

export const formatTime = (time, timeZone) => moment.tz(time, timeZone).format('HH:mm');

export const formatDateTime = (time, timeZone) => moment.tz(time, timeZone).format('D MMM YYYY, HH:mm');

/** "07:12 today", or the full date and time on any other day. */
export function formatWhen(time, timeZone, now) {
  return dayOf(time, timeZone) === dayOf(now, timeZone)
    ? `${formatTime(time, timeZone)} today`
    : formatDateTime(time, timeZone);
}

/** "5 minutes", "2 days": the distance between two times, either way round. */
export const formatSpan = (from, to) => moment(from).from(to, true);
