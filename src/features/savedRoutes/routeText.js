import { METERS_PER_MILE } from '@nightlot/domain/geo.js';
import { formatDistance } from '../../utils/formatters.js';

export function formatCorridor(corridorMiles, units) {
  return formatDistance(corridorMiles * METERS_PER_MILE, units);
}

export function describeRouteOffset({ metersAlong, metersOff }, units) {
  return `${formatDistance(metersAlong, units)} along · ${formatDistance(metersOff, units)} off the route`;
}
