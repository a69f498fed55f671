import { useSelector } from 'react-redux';
import CardList from '../components/CardList.js';
import EmptyMessage from '../components/EmptyMessage.js';
import SavedRouteCard from '../components/route/SavedRouteCard.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { selectSavedRoutes } from '../features/savedRoutes/savedRoutesSlice.js';

export default function SavedRoutesScreen() {
  const routes = useSelector(selectSavedRoutes);
  return (
    <ScreenFrame isList title="Saved Routes">
      <CardList
        data={routes}
        renderItem={({ item }) => <SavedRouteCard route={item} />}
        ListEmptyComponent={
          <EmptyMessage
            icon="trail-sign-outline"
            title="No saved routes yet."
            detail="Import a GPX file to see the stops along your trip."
          />
        }
      />
    </ScreenFrame>
  );
}
