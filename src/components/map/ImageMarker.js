import { Image, Platform, View } from 'react-native';
import { CENTRE_ANCHOR, PIN_SIZE } from '../../constants/pinImages.js';
import { convertToCoordinate } from '../../features/map/mapGeometry.js';
import { useServices } from '../../hooks/useServices.js';

// On iOS, react-native-maps loads the `image` prop through RCTBridge.currentBridge, which is nil
// in React Native 0.86, so the marker would be invisible.
const USES_CHILD_IMAGE = Platform.OS === 'ios';

export default function ImageMarker({ point, image, children, ...markerProps }) {
  const { Marker } = useServices().mapComponents;
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={CENTRE_ANCHOR}
      image={USES_CHILD_IMAGE ? undefined : image}
      tracksViewChanges={false}
      {...markerProps}
    >
      {USES_CHILD_IMAGE && (
        <View collapsable={false}>
          <Image source={image} style={{ width: PIN_SIZE, height: PIN_SIZE }} />
        </View>
      )}
      {children}
    </Marker>
  );
}
