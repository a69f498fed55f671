import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button.js';
import EmptyMessage from '../components/EmptyMessage.js';
import LinkRow from '../components/LinkRow.js';
import ProgressBar from '../components/ProgressBar.js';
import RouteDraftForm from '../components/route/RouteDraftForm.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { gpxDraftDiscarded, selectGpxImport } from '../features/gpx/gpxSlice.js';
import { pickGpxFile } from '../features/gpx/gpxThunks.js';
import { selectSavedRoutes } from '../features/savedRoutes/savedRoutesSlice.js';
import { layout } from '../styles/layout.js';

export default function ImportGpxScreen({ navigation }) {
  const dispatch = useDispatch();
  const { status, error, progress, draft } = useSelector(selectGpxImport);
  const savedCount = useSelector(selectSavedRoutes).length;
  useEffect(() => () => dispatch(gpxDraftDiscarded()), [dispatch]);

  if (draft) return <RouteDraftForm draft={draft} />;

  const isLoading = status === 'loading';
  const footer = (
    <Button
      icon="document-outline"
      label="Choose a GPX file"
      isBusy={isLoading}
      onPress={() => dispatch(pickGpxFile())}
    />
  );
  return (
    <ScreenFrame title="Import GPX" footer={footer}>
      <ScrollView contentContainerStyle={layout.page}>
        {error ? (
          <EmptyMessage
            icon="alert-circle-outline"
            title={
              error.code === 'invalid_gpx'
                ? 'No route found in this file.'
                : 'The file could not be opened.'
            }
            detail={error.message}
          />
        ) : (
          <EmptyMessage
            icon="trail-sign-outline"
            title="Find stops along your trip"
            detail="Export a route from your trip planner or GPS as a GPX file, up to 10 MB. No connection is needed."
          />
        )}
        {isLoading && <ProgressBar label="Reading the file" fraction={progress} />}
        <LinkRow
          icon="bookmarks-outline"
          label={`Saved Routes (${savedCount})`}
          onPress={() => navigation.navigate('SavedRoutes')}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
