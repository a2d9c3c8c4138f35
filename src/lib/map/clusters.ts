import type { MapCamera, MapSize } from './camera';
import type { MapMarker } from './markers';
import { getDeltaX, getWorldSizePx, toWorldPoint, type WorldPoint } from './projection';

/** The minimum distance between two symbols, which bounds their number on the screen. */
export const CLUSTER_DISTANCE_PX = 44;

/** One or more markers, drawn at the position of the first. */
export interface MarkerCluster extends WorldPoint {
  markerIds: string[];
  findCount: number;
  /** Finds that are not absences. */
  presenceCount: number;
  siteCount: number;
  /** Null unless there are finds and all have the same template. */
  colorIndex: number | null;
}

function createCluster({ x, y }: WorldPoint): MarkerCluster {
  return { x, y, markerIds: [], findCount: 0, presenceCount: 0, siteCount: 0, colorIndex: null };
}

function addMarker(cluster: MarkerCluster, marker: MapMarker): void {
  cluster.markerIds.push(marker.id);
  if (marker.kind === 'site') {
    cluster.siteCount += 1;
    return;
  }
  const hasSameColor = cluster.findCount === 0 || cluster.colorIndex === marker.colorIndex;
  cluster.colorIndex = hasSameColor ? marker.colorIndex : null;
  cluster.findCount += 1;
  if (marker.kind === 'presence') cluster.presenceCount += 1;
}

/**
 * Adds each marker to a cluster within `CLUSTER_DISTANCE_PX` on both axes, or starts a new one.
 * A grid cell of that size holds at most one cluster, so the time is linear in `markers`.
 */
export function clusterMarkers(markers: readonly MapMarker[], zoom: number): MarkerCluster[] {
  const cellSize = CLUSTER_DISTANCE_PX / getWorldSizePx(zoom);
  const rowStride = Math.ceil(1 / cellSize) + 2;
  const neighborOffsets = [-rowStride, 0, rowStride].flatMap((row) => [row - 1, row, row + 1]);
  const clustersByCell = new Map<number, MarkerCluster>();

  function findNeighbor(cellIndex: number, { x, y }: WorldPoint): MarkerCluster | undefined {
    for (const offset of neighborOffsets) {
      const cluster = clustersByCell.get(cellIndex + offset);
      if (cluster && Math.abs(cluster.x - x) < cellSize && Math.abs(cluster.y - y) < cellSize)
        return cluster;
    }
    return undefined;
  }

  for (const marker of markers) {
    const point = toWorldPoint(marker);
    const cellIndex = Math.floor(point.y / cellSize) * rowStride + Math.floor(point.x / cellSize);
    let cluster = clustersByCell.get(cellIndex) ?? findNeighbor(cellIndex, point);
    if (!cluster) {
      cluster = createCluster(point);
      clustersByCell.set(cellIndex, cluster);
    }
    addMarker(cluster, marker);
  }
  return [...clustersByCell.values()];
}

export function selectVisibleClusters(
  clusters: readonly MarkerCluster[],
  camera: MapCamera,
  { width, height }: MapSize,
): MarkerCluster[] {
  const center = toWorldPoint(camera);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return clusters.filter(
    ({ x, y }) =>
      Math.abs(y - center.y) * worldSizePx <= height / 2 &&
      Math.abs(getDeltaX(center.x, x)) * worldSizePx <= width / 2,
  );
}
