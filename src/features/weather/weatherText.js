import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCompassPoint, METERS_PER_MILE } from '@nightlot/domain/geo.js';

export const MISSING_READING = '–';

export function formatTemperature(celsius, units) {
  if (celsius === null) return MISSING_READING;
  return units === 'mi' ? `${Math.round(celsius * 1.8 + 32)}°F` : `${Math.round(celsius)}°C`;
}

export function formatWind({ windSpeedKmh, windDirectionDegrees }, units) {
  if (windSpeedKmh === null) return MISSING_READING;
  const speed =
    units === 'mi'
      ? `${Math.round((windSpeedKmh * 1000) / METERS_PER_MILE)} mph`
      : `${Math.round(windSpeedKmh)} km/h`;
  return windDirectionDegrees === null
    ? speed
    : `${speed} from the ${getCompassPoint(windDirectionDegrees)}`;
}

/** `date` is the location's own calendar date, so the phone's time zone has no effect. */
export function formatWeekday(date) {
  return format(parseISO(date), 'EEEE');
}
