import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppProvider from './src/app/AppProvider.js';
import ConnectionEffect from './src/components/effects/ConnectionEffect.js';
import MapRegionEffect from './src/components/effects/MapRegionEffect.js';
import PositionEffect from './src/components/effects/PositionEffect.js';
import SyncEffect from './src/components/effects/SyncEffect.js';
import RecoveryBoundary from './src/components/RecoveryBoundary.js';
import ToastHost from './src/components/ToastHost.js';
import ScreenStack from './src/navigation/ScreenStack.js';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <RecoveryBoundary>
          <AppProvider deviceServices={services}>
            <ScreenStack />
            <ConnectionEffect />
            <PositionEffect />
            <SyncEffect />
            <MapRegionEffect />
          </AppProvider>
        </RecoveryBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
