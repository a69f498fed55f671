import * as z from 'zod';

/** The version of every local build. Published versions are higher. */
export const LOCAL_BUILD_VERSION = 1;

export const datasetMetaSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.union([z.iso.date(), z.iso.datetime({ offset: true })]),
  locationCount: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export function createDatasetMeta(dataset, sha256) {
  const { version, publishedAt, locations } = dataset;
  return { version, publishedAt, locationCount: locations.id.length, sha256 };
}
