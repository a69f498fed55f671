import { computeHaversineMeters } from '@nightlot/domain/geo.js';

/** Returns every location index, nearest to `origin` first, or by name if `origin` is null. */
export function orderLocations({ locations: { lat, lon } }, origin) {
  const count = lat.length;
  // A dataset is published in name order.
  if (!origin) return [...lat.keys()];

  // Each key packs whole centimetres and the index into one exact float. A typed array then sorts
  // natively, without the comparator calls that dominate a sort on an engine with no JIT.
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const meters = computeHaversineMeters(origin.lat, origin.lon, lat[index], lon[index]);
    keys[index] = Math.round(meters * 100) * count + index;
  }
  keys.sort();

  const indexes = new Uint32Array(count);
  for (let rank = 0; rank < count; rank++) indexes[rank] = keys[rank] % count;
  return Array.from(indexes);
}
