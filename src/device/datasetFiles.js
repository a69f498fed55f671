import { Directory, File, Paths } from 'expo-file-system';

// Resolved on each use and never stored: iOS moves the container when the app is updated.
const getDirectory = () => new Directory(Paths.document, 'datasets');

export const datasetFiles = {
  async downloadFile(url, fileName, { signal, onProgress }) {
    getDirectory().create({ idempotent: true, intermediates: true });
    const destination = new File(getDirectory(), fileName);
    await File.downloadFileAsync(url, destination, { idempotent: true, signal, onProgress });
  },

  async readFile(fileName) {
    return new File(getDirectory(), fileName).bytes();
  },

  async deleteFilesExcept(retainedFileName) {
    for (const entry of getDirectory().list()) {
      if (entry.name !== retainedFileName) entry.delete();
    }
  },
};
