import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CATEGORIES } from '@nightlot/domain/enums.js';
import { selectDirectory } from '../../features/directory/directorySelectors.js';
import {
  countNearbyUnreportedStops,
  findNearestAllowedStop,
  UNREPORTED_RADIUS_METERS,
} from '../../features/directory/nearbyLocations.js';
import {
  filtersCleared,
  selectCategories,
  statusChosen,
} from '../../features/filter/filterSlice.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { formatCount, formatDistance, formatDistanceAndDirection } from '../../utils/formatters.js';
import LinkRow from '../LinkRow.js';

/** What to offer when nothing passes the filter near `point`. `onShowNearby` follows the switch to All. */
export default function NoResultsLinks({ point, isCompact, onShowAllowed, onShowNearby }) {
  const dispatch = useDispatch();
  const directory = useDirectorySelector(selectDirectory);
  const categories = useSelector(selectCategories);
  const units = useSelector(selectUnits);
  const { nearestAllowed, unreportedCount } = useMemo(
    () => ({
      nearestAllowed: findNearestAllowedStop(directory, point, { categories }),
      unreportedCount: countNearbyUnreportedStops(directory, point, categories),
    }),
    [directory, point, categories],
  );

  function showAllStatuses() {
    dispatch(statusChosen('all'));
    onShowNearby();
  }

  function clearFilters() {
    dispatch(filtersCleared());
    onShowNearby();
  }

  const radius = formatDistance(UNREPORTED_RADIUS_METERS, units);
  return (
    <>
      {nearestAllowed && (
        <LinkRow
          icon="navigate"
          isCompact={isCompact}
          label={`Nearest allowed stop: ${formatDistanceAndDirection(point, nearestAllowed, units)}`}
          onPress={() => onShowAllowed(nearestAllowed)}
        />
      )}
      {unreportedCount > 0 && (
        <LinkRow
          icon="help"
          isCompact={isCompact}
          label={`${formatCount(unreportedCount, 'stop')} with no reports within ${radius}`}
          onPress={showAllStatuses}
        />
      )}
      {(!nearestAllowed || categories.length < CATEGORIES.length) && (
        <LinkRow
          icon="options-outline"
          isCompact={isCompact}
          label="Clear the filters"
          onPress={clearFilters}
        />
      )}
    </>
  );
}
