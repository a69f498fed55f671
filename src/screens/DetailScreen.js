import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import ActionsSection from '../components/detail/ActionsSection.js';
import AlternativesSection from '../components/detail/AlternativesSection.js';
import CommentsSection from '../components/detail/CommentsSection.js';
import ContactSection from '../components/detail/ContactSection.js';
import FavouriteButton from '../components/detail/FavouriteButton.js';
import VerdictCard from '../components/detail/VerdictCard.js';
import LocationHeading from '../components/location/LocationHeading.js';
import UnlistedLocation from '../components/location/UnlistedLocation.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { getComments } from '../features/directory/directory.js';
import { selectDirectory, selectOrigin } from '../features/directory/directorySelectors.js';
import { useDirectorySelector } from '../hooks/useDirectorySelector.js';
import { useLocationById } from '../hooks/useLocationById.js';
import { layout } from '../styles/layout.js';

export default function DetailScreen({ route }) {
  const directory = useDirectorySelector(selectDirectory);
  const origin = useSelector(selectOrigin);
  const location = useLocationById(route.params.locationId);
  // The verdict and the number are painted first, and the sections below them just after.
  const isFirstRender = useDeferredValue(false, true);
  if (!location) return <UnlistedLocation title="Location" />;

  return (
    <ScreenFrame
      title={`${location.city}, ${location.region}`}
      headerAction={<FavouriteButton location={location} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        <LocationHeading location={location} origin={origin} />
        <VerdictCard location={location} />
        <ContactSection location={location} />
        <ActionsSection location={location} />
        {!isFirstRender && (
          <>
            <CommentsSection comments={getComments(directory, location.index)} />
            <AlternativesSection directory={directory} location={location} />
          </>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}
