// Stand-ins for the engines that have no configured URL. Each result says that it is a sample.
import { findExactPlaces } from '@nightlot/domain/gazetteer.js';
import { getDistanceMeters } from '@nightlot/domain/geo.js';
import { ApiError } from '../../server/ApiError.js';

const SAMPLE_SPEED_METERS_PER_SECOND = 24;
const DAY_MS = 24 * 60 * 60 * 1000;

async function fetchRoute(from, to) {
  const corner = { lat: from.lat, lon: to.lon };
  const distanceMeters = Math.round(
    getDistanceMeters(from, corner) + getDistanceMeters(corner, to),
  );
  return {
    polyline: [from, corner, to].map(({ lat, lon }) => [lat, lon]),
    distanceMeters,
    durationSeconds: Math.round(distanceMeters / SAMPLE_SPEED_METERS_PER_SECOND),
    attribution: 'Sample data: this line follows no road.',
  };
}

async function fetchForecast({ lat }) {
  const temperatureCelsius = Math.round(40 - lat * 0.7);
  return {
    current: {
      temperatureCelsius,
      conditions: 'Partly cloudy',
      windSpeedKmh: 14,
      windDirectionDegrees: 315,
    },
    days: ['Partly cloudy', 'Light rain', 'Clear'].map((conditions, dayIndex) => ({
      date: new Date(Date.now() + dayIndex * DAY_MS).toISOString().slice(0, 10),
      conditions,
      highCelsius: temperatureCelsius + 3 - dayIndex,
      lowCelsius: temperatureCelsius - 7 - dayIndex,
    })),
    attribution: 'Sample data: this is not a forecast.',
  };
}

export function createSampleUpstreams(gazetteer) {
  /** Resolves an address to the town or postal code that it ends with. */
  async function geocodeAddress(text) {
    const words = text.split(/\s+/);
    const [town] = words.flatMap((_, index) =>
      findExactPlaces(gazetteer, words.slice(index).join(' ')),
    );
    if (!town) throw new ApiError('address_not_found');
    return { lat: town.lat, lon: town.lon, label: `${town.name}, ${town.region} (sample)` };
  }

  return { fetchRoute, fetchForecast, geocodeAddress };
}
