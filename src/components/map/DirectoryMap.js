import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAP_VIEW_OPTIONS, Z_INDEXES } from '../../constants/mapOptions.js';
import { POSITION_IMAGE, TARGET_IMAGE } from '../../constants/pinImages.js';
import { selectActiveRoute } from '../../features/activeRoute/activeRouteSlice.js';
import { selectIsOffline } from '../../features/connection/connectionSlice.js';
import { selectTown } from '../../features/filter/filterSlice.js';
import { mapTouched, selectRegion } from '../../features/map/mapSlice.js';
import { zoomToCluster } from '../../features/map/mapThunks.js';
import { selectPosition } from '../../features/position/positionSlice.js';
import { selectVisibleRoutes } from '../../features/savedRoutes/savedRoutesSlice.js';
import { useMapCamera } from '../../hooks/useMapCamera.js';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../styles/theme.js';
import SameLotModal from '../modal/SameLotModal.js';
import ImageMarker from './ImageMarker.js';
import OfflineBackdrop from './OfflineBackdrop.js';
import RouteLine from './RouteLine.js';
import StopMarkers from './StopMarkers.js';

function OriginMarkers() {
  const position = useSelector(selectPosition);
  const town = useSelector(selectTown);
  return (
    <>
      {position && (
        <ImageMarker
          point={position}
          image={POSITION_IMAGE}
          zIndex={Z_INDEXES.position}
          accessibilityLabel="Your position"
        />
      )}
      {town && (
        <ImageMarker
          point={town}
          image={TARGET_IMAGE}
          zIndex={Z_INDEXES.position}
          accessibilityLabel={`Centre of ${town.name}`}
        />
      )}
    </>
  );
}

export default function DirectoryMap() {
  const dispatch = useDispatch();
  const { MapView } = useServices().mapComponents;
  const cameraProps = useMapCamera();
  const region = useSelector(selectRegion);
  const isOffline = useSelector(selectIsOffline);
  const savedRoutes = useSelector(selectVisibleRoutes);
  const activeRoute = useSelector(selectActiveRoute);
  const [sameLotCluster, setSameLotCluster] = useState(null);

  function openCluster(cluster) {
    const hasZoomed = dispatch(zoomToCluster(cluster));
    if (!hasZoomed) setSameLotCluster(cluster);
  }

  // Apple Maps does not say whether a region change was a gesture, so touches are observed here.
  function observeTouch() {
    dispatch(mapTouched());
    return false;
  }

  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={observeTouch}>
      <MapView testID="map" style={StyleSheet.absoluteFill} {...MAP_VIEW_OPTIONS} {...cameraProps}>
        {isOffline && <OfflineBackdrop region={region} />}
        {savedRoutes.map(({ id, polylines }) => (
          <RouteLine
            key={id}
            testID="saved-route-line"
            polylines={polylines}
            color={colors.savedRoute}
          />
        ))}
        {activeRoute && (
          <RouteLine
            testID="active-route-line"
            polylines={activeRoute.polylines}
            color={colors.activeRoute}
          />
        )}
        <OriginMarkers />
        <StopMarkers onClusterPress={openCluster} />
      </MapView>
      {sameLotCluster && (
        <SameLotModal cluster={sameLotCluster} onClose={() => setSameLotCluster(null)} />
      )}
    </View>
  );
}
