// The fictional directory of the browser and native tests. The traveller is at 40, -100.
import { format, subMonths } from 'date-fns';
import { createComment, createDatasetFile, createLocation } from './fictionalData.js';

const getMonthAgo = (monthCount) => format(subMonths(new Date(), monthCount), 'yyyy-MM');

export const LONG_NAME =
  'The Exceedingly Long-Named Fictional Riverside Casino, Hotel and Conference Hall';

export const TEST_LOCATIONS = [
  { id: 'refused', name: 'Refusal Mart', lat: 40.03, lon: -100.05 },
  { id: 'unknown', name: "Tester's Club", category: 'warehouse_club', lat: 39.93, lon: -100 },
  { id: 'allowed', name: 'Welcome Mart', lat: 40.08, lon: -99.9, phone: '+1 555-555-0111' },
  { id: 'lot-a', name: 'Twin Mart', city: 'Pairtown', lat: 40, lon: -101 },
  {
    id: 'lot-b',
    name: 'Twin Club',
    category: 'warehouse_club',
    city: 'Pairtown',
    lat: 40,
    lon: -101,
  },
  {
    id: 'old',
    name: 'Pairtown Outfitters',
    category: 'outfitter',
    city: 'Mockford',
    lat: 42,
    lon: -104,
    phone: '',
  },
  {
    id: 'mixed',
    name: LONG_NAME,
    category: 'casino',
    city: 'Saint-Exemple-de-la-Longue-Pointe',
    region: 'UT',
    lat: 38,
    lon: -110,
  },
].map(createLocation);

export const TEST_COMMENTS = [
  { locationId: 'refused', status: 'not_allowed', month: getMonthAgo(1), text: 'Signs are up.' },
  { locationId: 'allowed', month: getMonthAgo(2), text: 'Quiet by the fence.' },
  {
    locationId: 'old',
    month: '2019-06',
    text: 'Stayed one night.',
    source: 'https://www.example.com/diary',
  },
  { locationId: 'mixed', status: 'not_allowed', month: '2020-01', text: 'Moved on at night.' },
  { locationId: 'mixed', month: '2020-06', text: 'Security said yes.' },
].map(createComment);

export const TEST_DATASET_FILE = createDatasetFile({
  locations: TEST_LOCATIONS,
  comments: TEST_COMMENTS,
});
