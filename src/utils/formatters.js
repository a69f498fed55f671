import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceMeters,
  METERS_PER_MILE,
} from '@nightlot/domain/geo.js';

const METERS_PER_UNIT = { mi: METERS_PER_MILE, km: 1000 };
// Closer than this, position error decides the bearing.
const MIN_BEARING_DISTANCE_METERS = 80;

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** "1 location", "5,365 locations" */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "2024-06" becomes "Jun 2024". */
export function formatMonth(month) {
  return format(parseISO(month), 'MMM yyyy');
}

/** Shows the calendar date that `isoDate` names, whatever the phone's time zone. */
export function formatDate(isoDate) {
  return format(parseISO(isoDate.slice(0, 10)), 'MMM d, yyyy');
}

/** "0.4 mi", "84 mi" */
export function formatDistance(meters, units) {
  const value = meters / METERS_PER_UNIT[units];
  return `${formatNumber(value < 10 ? Math.round(value * 10) / 10 : Math.round(value))} ${units}`;
}

/** "84 mi NE" */
export function formatDistanceAndDirection(from, to, units) {
  const meters = getDistanceMeters(from, to);
  const distance = formatDistance(meters, units);
  if (meters < MIN_BEARING_DISTANCE_METERS) return distance;
  return `${distance} ${getCompassPoint(getBearingDegrees(from, to))}`;
}

/** "12 min", "2 h 5 min" */
export function formatDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
