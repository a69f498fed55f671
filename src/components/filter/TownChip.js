import { useDispatch, useSelector } from 'react-redux';
import { selectTown, townDismissed } from '../../features/filter/filterSlice.js';
import PillButton from './PillButton.js';

export default function TownChip() {
  const dispatch = useDispatch();
  const town = useSelector(selectTown);
  if (!town) return null;
  const label = `Near ${town.name}, ${town.region}`;
  return (
    <PillButton
      isActive
      icon="location"
      trailingIcon="close"
      label={label}
      aria-label={`${label}. Dismiss`}
      onPress={() => dispatch(townDismissed())}
    />
  );
}
