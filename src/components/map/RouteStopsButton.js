import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectVisibleRoutes } from '../../features/savedRoutes/savedRoutesSlice.js';
import PillButton from '../filter/PillButton.js';

export default function RouteStopsButton() {
  const navigation = useNavigation();
  const routes = useSelector(selectVisibleRoutes);
  if (routes.length === 0) return null;
  if (routes.length > 1) {
    return (
      <PillButton
        icon="trail-sign-outline"
        label="Saved Routes"
        onPress={() => navigation.navigate('SavedRoutes')}
      />
    );
  }
  return (
    <PillButton
      icon="trail-sign-outline"
      label="Stops along route"
      onPress={() => navigation.navigate('RouteStops', { routeId: routes[0].id })}
    />
  );
}
