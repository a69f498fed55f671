import * as z from 'zod';

function createDegreesSchema(limit, message) {
  return z
    .string(message)
    .trim()
    .regex(/^-?\d+(\.\d+)?$/, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, message);
}

export const latitudeSchema = createDegreesSchema(90, 'lat must be a number from -90 to 90');
export const longitudeSchema = createDegreesSchema(180, 'lon must be a number from -180 to 180');

/** Parses the query parameter `name`, "lat,lon", to `{ lat, lon }`. */
export function createPointSchema(name) {
  const message = `${name} must be "lat,lon"`;
  return z
    .string(message)
    .transform((text) => text.split(','))
    .pipe(z.tuple([latitudeSchema, longitudeSchema], message))
    .transform(([lat, lon]) => ({ lat, lon }));
}
