import { Image } from 'react-native';
import { getPinImage } from '../../constants/pinImages.js';

/** `pin` is `{ category, status, isOld }`. The text beside it says the same, so it is decorative. */
export default function PinImage({ pin, size = 44 }) {
  return (
    <Image
      aria-hidden
      source={getPinImage(pin)}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
