import { Asset } from 'expo-asset';
import { CATEGORIES, STATUSES } from '@nightlot/domain/enums.js';
import { getPinImage, POSITION_IMAGE, TARGET_IMAGE } from '../../../src/constants/pinImages.js';

/** A phone has the images in its bundle. A browser must fetch them before the connection is cut. */
export function preloadPinImages() {
  const pinImages = CATEGORIES.flatMap((category) =>
    STATUSES.flatMap((status) =>
      [false, true].map((isOld) => getPinImage({ category, status, isOld })),
    ),
  );
  for (const source of [...pinImages.filter(Boolean), POSITION_IMAGE, TARGET_IMAGE]) {
    const image = Object.assign(new Image(), { src: Asset.fromModule(source).uri, hidden: true });
    document.body.append(image);
  }
}
