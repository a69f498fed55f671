import * as z from 'zod';
import { fetchJson, parseReply } from './fetchJson.js';

const FORECAST_DAY_COUNT = 3;

const CONDITIONS_BY_WMO_CODE = {
  0: 'Clear',
  1: 'Mainly clear',
  2: 'Partly cloudy',
  3: 'Overcast',
  45: 'Fog',
  48: 'Freezing fog',
  51: 'Light drizzle',
  53: 'Drizzle',
  55: 'Dense drizzle',
  56: 'Light freezing drizzle',
  57: 'Freezing drizzle',
  61: 'Light rain',
  63: 'Rain',
  65: 'Heavy rain',
  66: 'Light freezing rain',
  67: 'Freezing rain',
  71: 'Light snow',
  73: 'Snow',
  75: 'Heavy snow',
  77: 'Snow grains',
  80: 'Light showers',
  81: 'Showers',
  82: 'Heavy showers',
  85: 'Light snow showers',
  86: 'Heavy snow showers',
  95: 'Thunderstorm',
  96: 'Strong thunderstorm',
  99: 'Heavy thunderstorm',
};

const readingSchema = z.number().nullable().default(null);
const readingsSchema = z.array(readingSchema).default([]);

const replySchema = z.object({
  utc_offset_seconds: z.number(),
  current: z
    .object({
      temperature_2m: readingSchema,
      weather_code: readingSchema,
      wind_speed_10m: readingSchema,
      wind_direction_10m: readingSchema,
    })
    .prefault({}),
  daily: z.object({
    time: z.array(z.union([z.iso.date(), z.uint32()])),
    weather_code: readingsSchema,
    temperature_2m_max: readingsSchema,
    temperature_2m_min: readingsSchema,
  }),
});

/** `time` is a local ISO date, or the epoch seconds of local midnight. */
function getLocalDate(time, utcOffsetSeconds) {
  if (typeof time === 'string') return time;
  return new Date((time + utcOffsetSeconds) * 1000).toISOString().slice(0, 10);
}

export function createOpenMeteoClient(baseUrl) {
  return async function fetchForecast({ lat, lon }, signal) {
    const query = new URLSearchParams({
      latitude: lat,
      longitude: lon,
      timezone: 'auto',
      forecast_days: FORECAST_DAY_COUNT,
      current: 'temperature_2m,weather_code,wind_speed_10m,wind_direction_10m',
      daily: 'weather_code,temperature_2m_max,temperature_2m_min',
    });
    const reply = await fetchJson('Open-Meteo', `${baseUrl}/v1/forecast?${query}`, { signal });
    const { current, daily, utc_offset_seconds: utcOffsetSeconds } = parseReply(replySchema, reply);
    return {
      current: {
        temperatureCelsius: current.temperature_2m,
        conditions: CONDITIONS_BY_WMO_CODE[current.weather_code] ?? null,
        windSpeedKmh: current.wind_speed_10m,
        windDirectionDegrees: current.wind_direction_10m,
      },
      days: daily.time.slice(0, FORECAST_DAY_COUNT).map((time, index) => ({
        date: getLocalDate(time, utcOffsetSeconds),
        conditions: CONDITIONS_BY_WMO_CODE[daily.weather_code[index]] ?? null,
        highCelsius: daily.temperature_2m_max[index] ?? null,
        lowCelsius: daily.temperature_2m_min[index] ?? null,
      })),
      attribution: 'Weather data by Open-Meteo.com (CC BY 4.0)',
      attributionUrl: 'https://open-meteo.com/',
    };
  };
}
