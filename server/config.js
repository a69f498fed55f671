import * as z from 'zod';

const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const upstreamUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
  .transform((url) => url.replace(/\/+$/, ''))
  .optional();

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(8082),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a positive integer').int().positive().optional(),
  VALHALLA_URL: upstreamUrlSchema,
  OPEN_METEO_URL: upstreamUrlSchema,
  NOMINATIM_URL: upstreamUrlSchema,
});

/** Validates `environment`. The error names each invalid variable, but never its value. */
export function readConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const causes = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new Error(`Invalid configuration: ${causes.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    valhallaUrl: data.VALHALLA_URL,
    openMeteoUrl: data.OPEN_METEO_URL,
    nominatimUrl: data.NOMINATIM_URL,
  };
}
