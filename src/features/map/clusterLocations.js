import { STATUSES } from '@nightlot/domain/enums.js';
import { computeBounds } from '@nightlot/domain/geo.js';
import { getRegionBounds, projectLatitude, unprojectLatitude } from './mapGeometry.js';

// Town labels and the position marker bring the map's total to at most 150.
export const MAX_CLUSTER_COUNT = 140;

const ALLOWED_CODE = STATUSES.indexOf('allowed');
// On a 390-point screen, a cell is then 56 to 79 points wide.
const MAX_CELLS_ACROSS = 7;
const MERGE_DISTANCE_CELLS = 0.75;

/**
 * Cells are aligned to the world and sized in fixed steps, so that clusters keep their members
 * while the map pans. The grid extends one cell past the view on each side.
 */
function createGrid(region) {
  const { south, north, west, east } = getRegionBounds(region);
  for (let level = Math.ceil(2 * Math.log2((east - west) / MAX_CELLS_ACROSS)); ; level++) {
    const cellSize = 2 ** (level / 2);
    const firstColumn = Math.floor(west / cellSize) - 1;
    const firstRow = Math.floor(projectLatitude(south) / cellSize) - 1;
    const columnCount = Math.floor(east / cellSize) + 2 - firstColumn;
    const rowCount = Math.floor(projectLatitude(north) / cellSize) + 2 - firstRow;
    if (columnCount * rowCount <= MAX_CLUSTER_COUNT) {
      return { cellSize, firstColumn, firstRow, columnCount, rowCount };
    }
  }
}

function groupByCell({ dataset, projectedLats, statusCodes }, indexes, grid) {
  const { cellSize, firstColumn, firstRow, columnCount, rowCount } = grid;
  const lons = dataset.locations.lon;
  const groups = new Array(MAX_CLUSTER_COUNT).fill(null);
  for (let rank = 0; rank < indexes.length; rank++) {
    const index = indexes[rank];
    const x = lons[index];
    const column = Math.floor(x / cellSize) - firstColumn;
    if (column < 0 || column >= columnCount) continue;
    const y = projectedLats[index];
    const row = Math.floor(y / cellSize) - firstRow;
    if (row < 0 || row >= rowCount) continue;

    const group = (groups[row * columnCount + column] ??= {
      indexes: [],
      sumX: 0,
      sumY: 0,
      allowedCount: 0,
    });
    group.indexes.push(index);
    group.sumX += x;
    group.sumY += y;
    if (statusCodes[index] === ALLOWED_CODE) group.allowedCount++;
  }
  return groups.filter(Boolean);
}

function createCluster({ indexes, sumX, sumY, allowedCount }) {
  return { indexes, allowedCount, x: sumX / indexes.length, y: sumY / indexes.length };
}

/** Markers of adjacent cells can overlap. A merged cluster keeps the larger one's coordinates. */
function mergeOverlappingClusters(clusters, minDistance) {
  const merged = [];
  for (const cluster of clusters.sort((a, b) => b.indexes.length - a.indexes.length)) {
    const neighbour = merged.find(
      ({ x, y }) => Math.hypot(x - cluster.x, y - cluster.y) < minDistance,
    );
    if (neighbour) {
      neighbour.indexes = neighbour.indexes.concat(cluster.indexes);
      neighbour.allowedCount += cluster.allowedCount;
    } else {
      merged.push(cluster);
    }
  }
  return merged;
}

/**
 * Groups those of `indexes` that are in or near `region`. Returns
 * `{ lat, lon, indexes, allowedCount }` per marker; a cluster of one is drawn as a pin.
 */
export function clusterLocations(directory, indexes, region) {
  const grid = createGrid(region);
  const clusters = groupByCell(directory, indexes, grid).map(createCluster);
  return mergeOverlappingClusters(clusters, grid.cellSize * MERGE_DISTANCE_CELLS).map(
    ({ x, y, ...members }) => ({ ...members, lat: unprojectLatitude(y), lon: x }),
  );
}

export function getClusterBounds({ locations }, { indexes }) {
  return computeBounds(indexes.map((index) => [locations.lat[index], locations.lon[index]]));
}
