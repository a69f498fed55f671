import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { datasetFiles } from '../../src/device/datasetFiles.js';
import { emitMapReady, launchApp, tapButtons } from './support/launchApp.js';

const SEGMENT = '<trkseg><trkpt lat="40" lon="-100"/><trkpt lat="41" lon="-100"/></trkseg>';

test('a picked file is imported and drawn as one line per segment', async () => {
  const file = new File(Paths.cache, 'trip.gpx');
  file.write(`<gpx><trk>${SEGMENT}${SEGMENT}</trk></gpx>`);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'trip.gpx' }],
  });
  await launchApp();
  await tapButtons('Import GPX', 'Choose a GPX file', 'Import');
  await emitMapReady();
  expect(screen.getAllByTestId('saved-route-line')).toHaveLength(2);
});

test('a cancelled picker changes nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await launchApp();
  await tapButtons('Import GPX', 'Choose a GPX file');
  expect(screen.getByText('Find stops along your trip')).toBeOnTheScreen();
});

test('only the retained dataset file survives a clean-up', async () => {
  await datasetFiles.downloadFile('https://server.example/a', 'old.json', {});
  await datasetFiles.downloadFile('https://server.example/b', 'new.json', {});
  await datasetFiles.deleteFilesExcept('new.json');
  expect(new Directory(Paths.document, 'datasets').list().map(({ name }) => name)).toEqual([
    'new.json',
  ]);
});

test('reading a missing dataset file rejects', async () => {
  await expect(datasetFiles.readFile('missing.json')).rejects.toThrow();
});
