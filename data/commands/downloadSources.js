// `npm run sources`: the only command that downloads anything.
import { DEFAULT_SOURCES_DIRECTORY } from '../paths.js';
import { STORE_LISTS } from '../storeLists/catalog.js';
import { downloadStoreList } from '../storeLists/downloadStoreList.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const outputDirectory = process.env.SOURCES_DIR || DEFAULT_SOURCES_DIRECTORY;
  for (const storeList of STORE_LISTS) {
    const wasDownloaded = await downloadStoreList(storeList, outputDirectory);
    console.log(`${storeList.fileName}: ${wasDownloaded ? 'downloaded' : 'already present'}`);
  }
});
