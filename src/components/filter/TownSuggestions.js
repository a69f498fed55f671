import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { suggestPlaces } from '@nightlot/domain/gazetteer.js';
import { chooseTown } from '../../features/filter/filterThunks.js';
import { useServices } from '../../hooks/useServices.js';
import LinkRow from '../LinkRow.js';

const MAX_SUGGESTION_COUNT = 3;

export default function TownSuggestions({ search }) {
  const dispatch = useDispatch();
  const { bundledData } = useServices();
  const towns = useMemo(
    () => suggestPlaces(bundledData.loadGazetteer(), search, MAX_SUGGESTION_COUNT),
    [bundledData, search],
  );

  function selectSuggestion(town) {
    Keyboard.dismiss();
    dispatch(chooseTown(town));
  }

  return towns.map((town) => {
    const label = `Stops near ${town.name}, ${town.region}`;
    return (
      <LinkRow key={label} icon="location" label={label} onPress={() => selectSuggestion(town)} />
    );
  });
}
