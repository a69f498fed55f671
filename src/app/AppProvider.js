import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { FONT_ASSETS } from '../styles/fontAssets.js';
import { formatCount } from '../utils/formatters.js';
import { displayToast } from '../utils/displayToast.js';
import { createAppStore } from './createAppStore.js';
import { loadSavedState } from './loadSavedState.js';
import { ServicesContext } from './ServicesContext.js';

SplashScreen.preventAutoHideAsync();

/** Provides the store and services, and renders `children` once fonts and saved state are loaded. */
export default function AppProvider({ deviceServices, children }) {
  const [{ store, services }] = useState(() => createAppStore(deviceServices));
  const [loadResult, setLoadResult] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = loadResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    store.dispatch(loadSavedState()).then(
      (unreadableCount) => setLoadResult({ unreadableCount }),
      (error) => {
        SplashScreen.hide();
        setLoadResult({ error });
      },
    );
  }, [store]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    if (loadResult.unreadableCount > 0) {
      const title = `${formatCount(loadResult.unreadableCount, 'saved item')} could not be read`;
      displayToast('error', title, 'Nothing was deleted, and everything else is loaded.');
    }
  }, [isReady, loadResult]);

  if (loadResult?.error) throw new Error(`Loading saved state failed: ${loadResult.error.detail}`);
  return (
    <Provider store={store}>
      <ServicesContext value={services}>{isReady && children}</ServicesContext>
    </Provider>
  );
}
