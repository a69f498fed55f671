import { memo } from 'react';
import { useSelector } from 'react-redux';
import { getLocation } from '../../features/directory/directory.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { formatDistanceAndDirection } from '../../utils/formatters.js';
import LocationCard from './LocationCard.js';

/** The row of location `index`, with its distance from `origin` if there is one. */
function DirectoryCard({ directory, index, origin, ...cardProps }) {
  const units = useSelector(selectUnits);
  const location = getLocation(directory, index);
  const distanceText = origin && formatDistanceAndDirection(origin, location, units);
  return <LocationCard location={location} distanceText={distanceText} {...cardProps} />;
}

export default memo(DirectoryCard);
