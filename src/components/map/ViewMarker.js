import { useState } from 'react';
import { View } from 'react-native';
import { CENTRE_ANCHOR } from '../../constants/pinImages.js';
import { convertToCoordinate } from '../../features/map/mapGeometry.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * A marker drawn from `children`. Android rasterizes it on every frame while it tracks changes,
 * so tracking stops after the first layout. Change its `key` to change its content.
 */
export default function ViewMarker({ point, style, children, ...markerProps }) {
  const { Marker } = useServices().mapComponents;
  const [isDrawn, setIsDrawn] = useState(false);
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={!isDrawn}
      // Otherwise the tap reaches the map's onPress with this marker's coordinate.
      stopPropagation
      {...markerProps}
    >
      <View collapsable={false} onLayout={() => setIsDrawn(true)} style={style}>
        {children}
      </View>
    </Marker>
  );
}
