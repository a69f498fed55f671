import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  deleteFavourite,
  saveFavourite,
  selectFavourite,
} from '../../features/favourites/favouritesSlice.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { colors } from '../../styles/theme.js';
import { getLocalTimestamp } from '../../utils/clock.js';
import IconButton from '../IconButton.js';
import ConfirmModal from '../modal/ConfirmModal.js';

export default function FavouriteButton({ locationId }) {
  const dispatchWithToast = useDispatchWithToast();
  const favourite = useSelector((state) => selectFavourite(state, locationId));
  const [isConfirming, setIsConfirming] = useState(false);

  function addFavourite() {
    const record = { locationId, note: '', createdAt: getLocalTimestamp() };
    dispatchWithToast(saveFavourite(record), 'Favourite not saved');
  }

  function removeFavourite() {
    setIsConfirming(false);
    dispatchWithToast(deleteFavourite(locationId), 'Favourite not removed');
  }

  if (!favourite)
    return <IconButton icon="star-outline" label="Add to favourites" onPress={addFavourite} />;
  return (
    <>
      <IconButton
        icon="star"
        label="Remove from favourites"
        color={colors.primary}
        onPress={favourite.note ? () => setIsConfirming(true) : removeFavourite}
      />
      {isConfirming && (
        <ConfirmModal
          isDestructive
          title="Remove this favourite?"
          message="Your note on it will be deleted too."
          confirmLabel="Remove"
          onConfirm={removeFavourite}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
