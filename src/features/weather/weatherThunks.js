import * as z from 'zod';
import { createFeatureThunk } from '../createFeatureThunk.js';

const readingSchema = z.number().nullable();
const conditionsSchema = z.string().nullable();

const forecastSchema = z.object({
  current: z.object({
    temperatureCelsius: readingSchema,
    conditions: conditionsSchema,
    windSpeedKmh: readingSchema,
    windDirectionDegrees: readingSchema,
  }),
  days: z.array(
    z.object({
      date: z.iso.date(),
      conditions: conditionsSchema,
      highCelsius: readingSchema,
      lowCelsius: readingSchema,
    }),
  ),
  attribution: z.string(),
  attributionUrl: z.string().startsWith('https://').optional(),
});

export const requestWeather = createFeatureThunk('weather/request', async (point, { extra }) =>
  forecastSchema.parse(await extra.api.fetchWeather(point)),
);
