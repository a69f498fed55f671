import meta from '../../generated/datasetMeta.json';

/** The assets of `npm run build:data`. Metro evaluates each on its first `require`. */
export const bundledData = {
  meta,
  loadDataset: () => require('../../generated/dataset.json'),
  loadGazetteer: () => require('../../generated/gazetteer.json'),
  loadBorders: () => require('../../generated/borders.json'),
};
