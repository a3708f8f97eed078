const moment = require('moment-timezone');

// One zone for each hour of UTC offset, none with daylight saving time.
const FIXED_OFFSET_ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'Pacific/Gambier',
  'Pacific/Pitcairn',
  'America/Phoenix',
  'America/Regina',
  'America/Panama',
  'America/Puerto_Rico',
  'America/Sao_Paulo',
  'America/Noronha',
  'Atlantic/Cape_Verde',
  'Atlantic/Reykjavik',
  'Africa/Lagos',
  'Africa/Johannesburg',
  'Africa/Nairobi',
  'Asia/Dubai',
  'Asia/Karachi',
  'Asia/Dhaka',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Pacific/Noumea',
  'Pacific/Tarawa',
];

/**
 * Returns the zone whose local hour is now `hour`. The server runs on the real
 * clock, so a company's zone is what fixes its time of day.
 */
function findZoneAtHour(hour) {
  const now = Date.now();
  return FIXED_OFFSET_ZONES.find(zone => moment.tz(now, zone).hour() === hour);
}

/** Dates and instants in `timeZone`, counted in days from today. */
function createLocalTime(timeZone) {
  const now = moment.tz(timeZone);
  const getDate = (dayOffset = 0) =>
    now.clone().add(dayOffset, 'days').format('YYYY-MM-DD');

  return {
    timeZone,
    /** `getDate(1)` is tomorrow, as YYYY-MM-DD. */
    getDate,
    /** `getInstant(-1, '08:30')` is yesterday at 08:30, as RFC 3339. */
    getInstant: (dayOffset, time) =>
      moment
        .tz(`${getDate(dayOffset)} ${time}`, timeZone)
        .utc()
        .format(),
    /** The day offset of a Monday: 0 for this week's, -1 for last week's. */
    getMondayOffset: (weekOffset = 0) => weekOffset * 7 + 1 - now.isoWeekday(),
  };
}

module.exports = {findZoneAtHour, createLocalTime};
