import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsRouteLoading } from '../../features/activeRoute/activeRouteSlice.js';
import { selectIsOffline } from '../../features/connection/connectionSlice.js';
import { searchWeb, sendToTripPlanner } from '../../features/handoffs/handoffsThunks.js';
import { selectPosition } from '../../features/position/positionSlice.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { useRouteRequest } from '../../hooks/useRouteRequest.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { displayToast } from '../../utils/displayToast.js';
import AppText from '../AppText.js';
import TextPromptModal from '../modal/TextPromptModal.js';
import WeatherModal from '../modal/WeatherModal.js';
import ActionTile from './ActionTile.js';

const MAX_START_LENGTH = 200;

export default function ActionsSection({ location }) {
  const navigation = useNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const isOffline = useSelector(selectIsOffline);
  const position = useSelector(selectPosition);
  const isRouteLoading = useSelector(selectIsRouteLoading);
  const { showRoute, cancelRoute } = useRouteRequest(location);
  const [isWeatherOpen, setIsWeatherOpen] = useState(false);
  const [isAskingForStart, setIsAskingForStart] = useState(false);

  async function startRoute() {
    if (isOffline) {
      displayToast('info', 'Route needs a connection', 'Open in maps app works offline.');
    } else if (position) {
      const errorMessage = await showRoute({ from: position });
      if (errorMessage) displayToast('error', 'No route', errorMessage);
    } else {
      setIsAskingForStart(true);
    }
  }

  function closeStartPrompt() {
    cancelRoute();
    setIsAskingForStart(false);
  }

  function startWebSearch() {
    if (isOffline)
      displayToast('info', 'Web Search needs a connection', 'Try again when you have a signal.');
    else dispatchWithToast(searchWeb(location), 'Search not opened');
  }

  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.grid}>
        <ActionTile
          icon="navigate-outline"
          label="Route"
          isUnavailable={isOffline}
          isBusy={isRouteLoading}
          onPress={startRoute}
        />
        <ActionTile
          icon="partly-sunny-outline"
          label="Weather"
          isUnavailable={isOffline}
          onPress={() => setIsWeatherOpen(true)}
        />
        <ActionTile
          icon="eye-outline"
          label="Street View"
          isUnavailable={isOffline}
          onPress={() => navigation.navigate('StreetView', { locationId: location.id })}
        />
        <ActionTile
          icon="search-outline"
          label="Web Search"
          isUnavailable={isOffline}
          onPress={startWebSearch}
        />
        <ActionTile
          icon="paper-plane-outline"
          label="Send to trip planner"
          onPress={() => dispatchWithToast(sendToTripPlanner(location), 'Trip planner not opened')}
        />
        <ActionTile
          icon="chatbubble-ellipses-outline"
          label="Location Comment"
          onPress={() => navigation.navigate('Correction', { locationId: location.id })}
        />
      </View>
      {isOffline && (
        <AppText variant="caption" style={[layout.centredText, styles.hint]}>
          You are offline. Route, Weather, Street View and Web Search need a connection.
        </AppText>
      )}
      {isWeatherOpen && (
        <WeatherModal location={location} onClose={() => setIsWeatherOpen(false)} />
      )}
      {isAskingForStart && (
        <TextPromptModal
          title="Where are you starting?"
          label="Start address or postal code"
          hint="Nightlot doesn’t have your position."
          requiredMessage="Enter an address, town or postal code."
          maxLength={MAX_START_LENGTH}
          confirmLabel="Get route"
          onSubmit={(start) => showRoute({ start })}
          onClose={closeStartPrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  hint: { padding: spacing.sm, paddingTop: 0 },
});
