import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { STATUS_FILTERS } from '@nightlot/domain/enums.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import ResultList from '../components/ResultList.js';
import EmptyMessage from '../components/EmptyMessage.js';
import CategoryButton from '../components/filter/CategoryButton.js';
import FilterPanel from '../components/filter/FilterPanel.js';
import StatusChips from '../components/filter/StatusChips.js';
import LocationCard from '../components/location/LocationCard.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { getLocation } from '../features/directory/directory.js';
import { selectDirectory, selectFilter } from '../features/directory/directorySelectors.js';
import { filterLocations } from '../features/filter/filterLocations.js';
import { filtersCleared } from '../features/filter/filterSlice.js';
import { findCorridorStops } from '../features/savedRoutes/findCorridorStops.js';
import { decodePieces } from '../features/savedRoutes/routePolylines.js';
import { describeRouteOffset, formatCorridor } from '../features/savedRoutes/routeText.js';
import { selectSavedRoute } from '../features/savedRoutes/savedRoutesSlice.js';
import { selectUnits } from '../features/settings/settingsSlice.js';
import { useDirectorySelector } from '../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../hooks/useOpenDetail.js';
import { layout } from '../styles/layout.js';
import { formatCount } from '../utils/formatters.js';

export default function RouteStopsScreen({ route: { params } }) {
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const directory = useDirectorySelector(selectDirectory);
  const filter = useSelector(selectFilter);
  const units = useSelector(selectUnits);
  const { name, polylines, corridorMiles } = useSelector((state) =>
    selectSavedRoute(state, params.routeId),
  );

  const stopsByIndex = useMemo(() => {
    const stops = findCorridorStops(directory.dataset, decodePieces(polylines), corridorMiles);
    return new Map(stops.map((stop) => [stop.index, stop]));
  }, [directory.dataset, polylines, corridorMiles]);

  const filterStops = (status) =>
    filterLocations(directory, [...stopsByIndex.keys()], { ...filter, status });
  const counts = Object.fromEntries(
    STATUS_FILTERS.map((status) => [status, filterStops(status).length]),
  );
  const indexes = filterStops(filter.status);

  const emptyMessage =
    stopsByIndex.size > 0 ? (
      <EmptyMessage icon="funnel-outline" title="No locations match.">
        <Button
          variant="outline"
          label={`Show ${formatCount(stopsByIndex.size, 'stop')} on this route`}
          onPress={() => dispatch(filtersCleared())}
        />
      </EmptyMessage>
    ) : (
      <EmptyMessage
        icon="trail-sign-outline"
        title="No stops along this route."
        detail="Import the file again with a wider corridor."
      />
    );

  return (
    <ScreenFrame isList title="Route stops" headerAction={<CategoryButton />}>
      <FilterPanel>
        <StatusChips counts={counts} />
      </FilterPanel>
      <ResultList
        queryKey={JSON.stringify(filter)}
        data={indexes}
        renderItem={({ item: index }) => (
          <LocationCard
            location={getLocation(directory, index)}
            onOpen={openDetail}
            style={layout.listItem}
          >
            <AppText variant="chip">{describeRouteOffset(stopsByIndex.get(index), units)}</AppText>
          </LocationCard>
        )}
        ListHeaderComponent={
          <AppText variant="label" style={layout.listItem}>
            {`${formatCount(indexes.length, 'location')} within ${formatCorridor(corridorMiles, units)} of ${name}`}
          </AppText>
        }
        ListEmptyComponent={emptyMessage}
      />
    </ScreenFrame>
  );
}
