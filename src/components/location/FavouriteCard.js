import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findLocationIndex } from '../../features/directory/directory.js';
import { selectDirectory, selectOrigin } from '../../features/directory/directorySelectors.js';
import { MAX_NOTE_LENGTH, saveFavourite } from '../../features/favourites/favouritesSlice.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useFavouriteRemoval } from '../../hooks/useFavouriteRemoval.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import ConfirmModal from '../modal/ConfirmModal.js';
import TextPromptModal from '../modal/TextPromptModal.js';
import SwipeToRemove from '../SwipeToRemove.js';
import DirectoryCard from './DirectoryCard.js';

export default function FavouriteCard({ favourite }) {
  const dispatch = useDispatch();
  const { requestRemoval, confirmation } = useFavouriteRemoval(favourite);
  const openDetail = useOpenDetail();
  const directory = useDirectorySelector(selectDirectory);
  const origin = useSelector(selectOrigin);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [isSwiping, setIsSwiping] = useState(false);
  const index = findLocationIndex(directory, favourite.locationId);

  function openLocation(locationId) {
    // The end of a swipe must not count as a tap.
    if (!isSwiping) openDetail(locationId);
  }

  async function saveNote(note) {
    const { error, payload } = await dispatch(saveFavourite({ ...favourite, note }));
    return error && payload.message;
  }

  return (
    <SwipeToRemove onRemove={requestRemoval} onSwipingChange={setIsSwiping}>
      <View style={layout.card}>
        {index === -1 ? (
          <View>
            <AppText variant="cardTitle">Location no longer listed</AppText>
            <AppText variant="secondary">{favourite.locationLabel}</AppText>
          </View>
        ) : (
          <DirectoryCard
            directory={directory}
            index={index}
            origin={origin}
            onOpen={openLocation}
            style={styles.embeddedCard}
          />
        )}
        {favourite.note !== '' && <AppText style={styles.note}>{favourite.note}</AppText>}
        <View style={layout.spacedRow}>
          <Button
            isCompact
            variant="quiet"
            icon="create-outline"
            label={favourite.note ? 'Edit note' : 'Add note'}
            onPress={() => setIsEditingNote(true)}
          />
          <IconButton icon="trash-outline" label="Remove favourite" onPress={requestRemoval} />
        </View>
      </View>
      {confirmation && <ConfirmModal {...confirmation} />}
      {isEditingNote && (
        <TextPromptModal
          multiline
          title="Your note"
          label="Note"
          hint={`Up to ${MAX_NOTE_LENGTH} characters. It stays on this phone.`}
          maxLength={MAX_NOTE_LENGTH}
          initialText={favourite.note}
          confirmLabel="Save"
          onSubmit={saveNote}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  embeddedCard: { padding: 0, borderWidth: 0, boxShadow: 'none' },
  note: { padding: spacing.md, borderRadius: radii.base, backgroundColor: colors.highlight },
});
