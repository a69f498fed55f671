import { useSelector } from 'react-redux';
import { selectMarkerData } from '../../features/map/mapSelectors.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useFocusedDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import ClusterMarker from './ClusterMarker.js';
import LocationMarker from './LocationMarker.js';

export default function StopMarkers({ onClusterPress }) {
  const { directory, clusters, origin } = useFocusedDirectorySelector(selectMarkerData);
  const units = useSelector(selectUnits);
  const openDetail = useOpenDetail();

  return clusters.map((cluster) => {
    const { lat, lon, indexes, allowedCount } = cluster;
    if (indexes.length > 1) {
      const key = `${lat.toFixed(6)} ${lon.toFixed(6)} ${indexes.length} ${allowedCount}`;
      return <ClusterMarker key={key} cluster={cluster} onPress={onClusterPress} />;
    }
    const [index] = indexes;
    return (
      <LocationMarker
        key={directory.dataset.locations.id[index]}
        directory={directory}
        index={index}
        origin={origin}
        units={units}
        onOpen={openDetail}
      />
    );
  });
}
