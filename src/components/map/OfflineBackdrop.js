import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { readTown } from '@nightlot/domain/gazetteer.js';
import { Z_INDEXES } from '../../constants/mapOptions.js';
import {
  createBorderLines,
  createGridLines,
  findLabelledTowns,
} from '../../features/map/offlineBackdrop.js';
import { useServices } from '../../hooks/useServices.js';
import { colors, radii } from '../../styles/theme.js';
import AppText from '../AppText.js';
import ViewMarker from './ViewMarker.js';

const BackdropLayers = memo(function BackdropLayers({ region }) {
  const { mapComponents, bundledData } = useServices();
  const { Polyline } = mapComponents;
  const { towns } = bundledData.loadGazetteer();

  const renderLines = (lines, testID, strokeColor) =>
    lines.map(({ key, coordinates }) => (
      <Polyline
        key={key}
        testID={testID}
        coordinates={coordinates}
        strokeColor={strokeColor}
        strokeWidth={1}
      />
    ));

  return (
    <>
      {renderLines(createGridLines(region), 'grid-line', colors.mapGrid)}
      {renderLines(
        createBorderLines(bundledData.loadBorders(), region),
        'border-line',
        colors.mapBorder,
      )}
      {findLabelledTowns(towns, region).map((index) => (
        <ViewMarker
          key={index}
          testID="town-label"
          point={readTown(towns, index)}
          zIndex={Z_INDEXES.townLabel}
          style={styles.label}
        >
          <View style={styles.dot} />
          <AppText
            variant="badge"
            allowFontScaling={false}
            numberOfLines={1}
            color={colors.textSecondary}
          >
            {towns.name[index]}
          </AppText>
        </ViewMarker>
      ))}
    </>
  );
});

/** Drawn over whatever tiles the map has cached. Deferred, so that the pins are drawn first. */
export default function OfflineBackdrop({ region }) {
  const deferredRegion = useDeferredValue(region, null);
  return deferredRegion && <BackdropLayers region={deferredRegion} />;
}

const styles = StyleSheet.create({
  // The padding centres the dot on the town. The gap keeps the name clear of a pin in the town.
  label: { alignItems: 'center', gap: 16, paddingTop: 32 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textMuted },
});
