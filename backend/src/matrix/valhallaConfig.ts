import { join } from 'node:path';
import { MAX_MATRIX_PAIRS } from '@multistop/core/model';

const MAX_METERS = 5_000_000;

const limits = {
  max_distance: MAX_METERS,
  max_locations: MAX_MATRIX_PAIRS,
  max_matrix_distance: MAX_METERS,
  max_matrix_location_pairs: MAX_MATRIX_PAIRS,
};

/** Valhalla refuses to start without these, though only its car matrices are used. */
const unusedLimits = {
  pedestrian: { ...limits, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
  multimodal: limits,
  centroid: { ...limits, max_locations: 1 },
  skadi: { max_shape: 1, min_resample: 10 },
  isochrone: { ...limits, max_contours: 1, max_time_contour: 1, max_distance_contour: 1 },
  trace: {
    ...limits,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  min_linear_cost_factor: 1,
  max_linear_cost_edges: 0,
  max_timedep_distance: 0,
  max_alternates: 0,
};

const unusedMapMatching = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

type MatrixAlgorithm = 'timedistancematrix' | 'costmatrix';

/** One configuration serves the tile builders and the router. `dir` holds the road graph. */
export function valhallaConfig(dir: string, algorithm: MatrixAlgorithm = 'timedistancematrix') {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: join(dir, 'tiles'),
      admin: join(dir, 'admins.sqlite'),
      max_cache_size: 250_000_000,
      concurrency: 2,
      include_bicycle: false,
      include_pedestrian: false,
    },
    loki: {
      actions: ['locate', 'sources_to_targets'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        // Farther from any road than this, a point is off the map.
        search_cutoff: 1000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      source_to_target_algorithm: algorithm,
      // Without a second pass it finds no way into some access-only roads.
      costmatrix: { allow_second_pass: true },
      max_reserved_labels_count_dijkstras: 100_000,
      max_reserved_labels_count_bidir_dijkstras: 20_000,
    },
    meili: unusedMapMatching,
    service_limits: {
      auto: limits,
      max_reachability: 100,
      max_radius: 200,
      max_distance_disable_hierarchy_culling: 50_000,
      ...unusedLimits,
    },
  };
}
