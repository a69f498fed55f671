import { readAllThePlaces } from './readAllThePlaces.js';
import { readOntarioPharmacies } from './readOntarioPharmacies.js';
import { readOutfitters } from './readOutfitters.js';

const GITHUB_URL = 'https://raw.githubusercontent.com';
const ALL_THE_PLACES_URL = `${GITHUB_URL}/whubsch/atp-import/5b0f047ed55f34c80d5c8abccc5561edd22707a6/data/big_box`;

/** Neighborhood Markets, pharmacies and fuel stations are not RV stops. */
function getWalmartName(listedName) {
  if (listedName.endsWith('Supercenter')) return 'Walmart Supercenter';
  return listedName.endsWith('Store') ? 'Walmart' : null;
}

/** The public store lists. `readRows(filePath)` returns `{ origin, row }` per store. */
export const STORE_LISTS = [
  {
    fileName: 'walmart_us.geojson',
    baseUrl: ALL_THE_PLACES_URL,
    sha256: '593bc67c3f2f5526faacd411fa72ca6f1d75ca862697e70473e3e22ade295ef4',
    listedMonth: '2023-10',
    readRows: (filePath) =>
      readAllThePlaces(filePath, {
        idPrefix: 'walmart',
        category: 'discount_store',
        getStoreName: getWalmartName,
      }),
  },
  {
    fileName: 'sams_club.geojson',
    baseUrl: ALL_THE_PLACES_URL,
    sha256: '7818a0b0f1be3b86c45418c34b63e38c86f0229db8fbf3ac3979bfbac8c0b2e3',
    listedMonth: '2024-05',
    readRows: (filePath) =>
      readAllThePlaces(filePath, {
        idPrefix: 'sams-club',
        category: 'warehouse_club',
        getStoreName: () => "Sam's Club",
        // These features lie over 1,700 km from their addresses.
        excludedRefs: ['10001', '10002', '10003'],
      }),
  },
  {
    fileName: 'costco.geojson',
    baseUrl: ALL_THE_PLACES_URL,
    sha256: '8b5bdb673f42f204d3b82beb00ce12e01f6ef017cb937a2c396edce8f5c06e66',
    listedMonth: '2024-04',
    readRows: (filePath) =>
      readAllThePlaces(filePath, {
        idPrefix: 'costco',
        category: 'warehouse_club',
        getStoreName: (listedName) => (listedName.includes('Business Center') ? null : 'Costco'),
      }),
  },
  {
    fileName: 'bass-pro-shops_locations.csv',
    baseUrl: `${GITHUB_URL}/stiles/locations/c6bb386e24608ca9094023c2b39b30229c579181/bass-pro-shops/data/processed`,
    sha256: 'cfe311dc71d280fbf241fb4cfc54f267726a0f683cf3e2eb1933171fa2acd2f9',
    listedMonth: '2024-03',
    readRows: readOutfitters,
  },
  {
    fileName: 'Ministry_of_Health_Service_Provider_Locations.csv',
    baseUrl: `${GITHUB_URL}/amousa05/Datathon25Health/2b0897acd1f3512871f50588e8007c84f7ae2f9f`,
    sha256: 'b2a333e3d6df50093e251edd86378e64fe42e60955828cc00eecd156572eb39c',
    listedMonth: '2025-04',
    readRows: readOntarioPharmacies,
  },
];
