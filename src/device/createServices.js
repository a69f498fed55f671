import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createServerApi } from '../api/serverApi.js';
import { bundledData } from './bundledData.js';
import { watchConnection } from './connection.js';
import { pickDocument } from './documentPicker.js';
import { position } from './position.js';

/** Adds the services whose libraries run on every platform to those that an entry point supplies. */
export function createServices({
  config,
  mapComponents,
  WebView,
  datasetFiles,
  openPickedAsset,
  links,
}) {
  return {
    config,
    mapComponents,
    WebView,
    datasetFiles,
    links,
    api: createServerApi(config.serverUrl),
    storage: AsyncStorage,
    bundledData,
    position,
    watchConnection,
    pickDocument: () => pickDocument(openPickedAsset),
    createId: () => createUuid(),
  };
}
