import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CAMERA_ANIMATION_MS, MAP_VIEW_OPTIONS, Z_INDEXES } from '../../constants/mapOptions.js';
import { TARGET_IMAGE } from '../../constants/pinImages.js';
import { selectIsOffline } from '../../features/connection/connectionSlice.js';
import { convertToPoint, fitRegionAround } from '../../features/map/mapGeometry.js';
import { regionSchema, selectRegion } from '../../features/map/mapSlice.js';
import { selectPosition } from '../../features/position/positionSlice.js';
import { useServices } from '../../hooks/useServices.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import Field from '../Field.js';
import IconButton from '../IconButton.js';
import ImageMarker from './ImageMarker.js';
import OfflineBackdrop from './OfflineBackdrop.js';

export default function PinPicker({ point, error, onChange }) {
  const { MapView } = useServices().mapComponents;
  const mapRef = useRef(null);
  const position = useSelector(selectPosition);
  const isOffline = useSelector(selectIsOffline);
  const mapRegion = useSelector(selectRegion);
  // A pin that is not at the traveller's position is at the Map's centre, and keeps the Map's view.
  const [initialRegion] = useState(() =>
    point.lat === position?.lat ? fitRegionAround(point, []) : mapRegion,
  );
  const [region, setRegion] = useState(initialRegion);

  const movePin = ({ nativeEvent }) => onChange(convertToPoint(nativeEvent.coordinate));

  function moveToPosition() {
    onChange(position);
    mapRef.current.animateToRegion(fitRegionAround(position, []), CAMERA_ANIMATION_MS);
  }

  const coordinates = `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
  return (
    <Field
      label="Where is it?"
      isRequired
      error={error}
      hint={`Hold and drag the pin, or tap the map. ${coordinates}`}
    >
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          testID="pin-picker"
          style={StyleSheet.absoluteFill}
          {...MAP_VIEW_OPTIONS}
          initialRegion={initialRegion}
          onRegionChangeComplete={(changed) => setRegion(regionSchema.catch(region).parse(changed))}
          onPress={movePin}
          onPoiClick={movePin}
        >
          {isOffline && <OfflineBackdrop region={region} />}
          <ImageMarker
            draggable
            point={point}
            image={TARGET_IMAGE}
            zIndex={Z_INDEXES.position}
            accessibilityLabel="New location pin"
            onDragEnd={movePin}
          />
        </MapView>
        {position && (
          <View style={styles.locate}>
            <IconButton
              variant="floating"
              icon="locate"
              label="Use my position"
              color={colors.position}
              onPress={moveToPosition}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.base,
    borderWidth: 1,
    borderColor: colors.border,
  },
  locate: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
