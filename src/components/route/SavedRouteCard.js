import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCorridor } from '../../features/savedRoutes/routeText.js';
import {
  deleteRoute,
  MAX_ROUTE_NAME_LENGTH,
  saveRoute,
} from '../../features/savedRoutes/savedRoutesSlice.js';
import { frameRoute } from '../../features/savedRoutes/savedRoutesThunks.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { layout } from '../../styles/layout.js';
import { formatCount, formatDate } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import DeleteButton from '../DeleteButton.js';
import IconButton from '../IconButton.js';
import LinkRow from '../LinkRow.js';
import TextPromptModal from '../modal/TextPromptModal.js';

export default function SavedRouteCard({ route }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const units = useSelector(selectUnits);
  const [isRenaming, setIsRenaming] = useState(false);

  async function toggleVisibility() {
    const isVisible = !route.isVisible;
    const isSaved = await dispatchWithToast(saveRoute({ ...route, isVisible }), 'Route not saved');
    if (isSaved && isVisible) {
      dispatch(frameRoute(route));
      navigation.popTo('Map');
    }
  }

  async function renameRoute(name) {
    const { error, payload } = await dispatch(saveRoute({ ...route, name }));
    return error && payload.message;
  }

  return (
    <View testID="saved-route-card" style={[layout.card, layout.listItem]}>
      <View>
        <AppText variant="cardTitle" numberOfLines={2}>
          {route.name}
        </AppText>
        <AppText variant="secondary">{`${formatCount(route.pointCount, 'point')} · ${formatDate(route.createdAt)}`}</AppText>
      </View>
      <LinkRow
        icon="list"
        label={`Stops within ${formatCorridor(route.corridorMiles, units)}`}
        onPress={() => navigation.navigate('RouteStops', { routeId: route.id })}
      />
      <View style={layout.row}>
        <Button
          isCompact
          variant="quiet"
          icon={route.isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={route.isVisible ? 'Hide from map' : 'Show on map'}
          onPress={toggleVisibility}
          style={layout.fill}
        />
        <IconButton
          icon="create-outline"
          label={`Rename ${route.name}`}
          onPress={() => setIsRenaming(true)}
        />
        <DeleteButton
          itemName={route.name}
          title="Delete this route?"
          message="Your GPX file is not affected."
          onDelete={() => dispatchWithToast(deleteRoute(route.id), 'Route not deleted')}
        />
      </View>
      {isRenaming && (
        <TextPromptModal
          title="Rename route"
          label="Route name"
          requiredMessage="Enter a name for the route."
          maxLength={MAX_ROUTE_NAME_LENGTH}
          initialText={route.name}
          confirmLabel="Save"
          onSubmit={renameRoute}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
