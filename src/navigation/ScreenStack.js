import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CorrectionScreen from '../screens/CorrectionScreen.js';
import DetailScreen from '../screens/DetailScreen.js';
import FavouritesScreen from '../screens/FavouritesScreen.js';
import ImportGpxScreen from '../screens/ImportGpxScreen.js';
import ListScreen from '../screens/ListScreen.js';
import MapScreen from '../screens/MapScreen.js';
import NewLocationScreen from '../screens/NewLocationScreen.js';
import RouteStopsScreen from '../screens/RouteStopsScreen.js';
import SavedRoutesScreen from '../screens/SavedRoutesScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';
import StreetViewScreen from '../screens/StreetViewScreen.js';
import SubmissionsScreen from '../screens/SubmissionsScreen.js';
import { colors } from '../styles/theme.js';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };

// iOS 26 swipes back from anywhere by default, which conflicts with panning a map or panorama.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function ScreenStack() {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="StreetView" component={StreetViewScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
        <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
        <Stack.Screen name="RouteStops" component={RouteStopsScreen} />
        <Stack.Screen name="NewLocation" component={NewLocationScreen} />
        <Stack.Screen name="Correction" component={CorrectionScreen} />
        <Stack.Screen name="Submissions" component={SubmissionsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
