import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActiveRouteCard from '../components/map/ActiveRouteCard.js';
import DirectoryMap from '../components/map/DirectoryMap.js';
import MapHeader from '../components/map/MapHeader.js';
import MapOverlay from '../components/map/MapOverlay.js';
import MapToolbar from '../components/map/MapToolbar.js';
import NearestStopCard from '../components/map/NearestStopCard.js';
import { selectActiveRoute } from '../features/activeRoute/activeRouteSlice.js';
import { layout } from '../styles/layout.js';

/** Android detaches a covered screen, and a reattached map leaks and ignores camera commands. */
function UnmountWhenDetached({ children }) {
  const isFocused = useIsFocused();
  return (isFocused || Platform.OS !== 'android') && children;
}

export default function MapScreen() {
  const activeRoute = useSelector(selectActiveRoute);
  return (
    <View style={layout.fill}>
      <MapHeader />
      <View style={styles.mapArea}>
        <UnmountWhenDetached>
          <DirectoryMap />
        </UnmountWhenDetached>
        <MapOverlay />
      </View>
      {activeRoute ? <ActiveRouteCard route={activeRoute} /> : <NearestStopCard />}
      <MapToolbar />
    </View>
  );
}

// On a short screen the map's notices can extend over the card below it.
const styles = StyleSheet.create({ mapArea: { flex: 1, zIndex: 1 } });
