import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../components/Button.js';
import EmptyMessage from '../components/EmptyMessage.js';
import LoadingMessage from '../components/LoadingMessage.js';
import UnlistedLocation from '../components/location/UnlistedLocation.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { selectIsOffline } from '../features/connection/connectionSlice.js';
import { fillUrlTemplate, isWebUrl } from '../features/handoffs/handoffUrls.js';
import { useLocationById } from '../hooks/useLocationById.js';
import { useServices } from '../hooks/useServices.js';

const NO_IMAGERY_MESSAGE = 'There is no street-level imagery here.';
const LOAD_FAILED_MESSAGE = 'Street View could not be loaded.';

const renderLoading = () => (
  <LoadingMessage label="Loading Street View…" style={StyleSheet.absoluteFill} />
);

function ImageryPage({ url }) {
  const { WebView } = useServices();
  const [failureMessage, setFailureMessage] = useState(null);
  const reportLoadFailure = () => setFailureMessage(LOAD_FAILED_MESSAGE);

  if (failureMessage) {
    return (
      <ScrollView>
        <EmptyMessage icon="eye-off-outline" title={failureMessage}>
          <Button label="Try again" variant="outline" onPress={() => setFailureMessage(null)} />
        </EmptyMessage>
      </ScrollView>
    );
  }
  return (
    <WebView
      testID="street-view"
      source={{ uri: url }}
      // The library hands any URL outside this list to another app, so the next prop filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => isWebUrl(request.url)}
      // Without a handler, Android opens a new window in the system browser.
      onOpenWindow={() => {}}
      allowFileAccess={false}
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
      renderLoading={renderLoading}
      onError={reportLoadFailure}
      onRenderProcessGone={reportLoadFailure}
      onContentProcessDidTerminate={reportLoadFailure}
      onHttpError={({ nativeEvent }) =>
        setFailureMessage(nativeEvent.statusCode === 404 ? NO_IMAGERY_MESSAGE : LOAD_FAILED_MESSAGE)
      }
    />
  );
}

export default function StreetViewScreen({ navigation, route }) {
  const { streetViewUrl } = useServices().config;
  const isOffline = useSelector(selectIsOffline);
  const location = useLocationById(route.params.locationId);
  if (!location) return <UnlistedLocation title="Street View" />;

  function renderContent() {
    if (isOffline)
      return <EmptyMessage icon="cloud-offline-outline" title="Street View needs a connection." />;
    if (!streetViewUrl)
      return (
        <EmptyMessage icon="eye-off-outline" title="Street View is not set up in this build." />
      );
    return <ImageryPage url={fillUrlTemplate(streetViewUrl, location)} />;
  }

  return (
    <ScreenFrame
      title="Street View"
      footer={<Button label="Close" variant="quiet" onPress={() => navigation.goBack()} />}
    >
      {renderContent()}
    </ScreenFrame>
  );
}
