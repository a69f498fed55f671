import { Image } from 'react-native';
import { getPinImage, PIN_SIZE } from '../../constants/pinImages.js';

/** `pin` is `{ category, status, isOld }`. The text beside it says the same, so it is decorative. */
export default function PinImage({ pin, size = PIN_SIZE }) {
  return (
    <Image
      aria-hidden
      source={getPinImage(pin)}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
