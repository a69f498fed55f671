import { useState } from 'react';
import { deleteFavourite } from '../features/favourites/favouritesSlice.js';
import { useDispatchWithToast } from './useDispatchWithToast.js';

/**
 * `requestRemoval` resolves to whether `favourite` was removed. One with a note is not: then
 * `confirmation` holds the props of the ConfirmModal to show.
 */
export function useFavouriteRemoval(favourite) {
  const dispatchWithToast = useDispatchWithToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeFavourite() {
    setIsConfirming(false);
    return dispatchWithToast(deleteFavourite(favourite.locationId), 'Favourite not removed');
  }

  async function requestRemoval() {
    if (favourite.note === '') return removeFavourite();
    setIsConfirming(true);
    return false;
  }

  const confirmation = isConfirming && {
    isDestructive: true,
    title: 'Remove this favourite?',
    message: 'Your note on it will be deleted too.',
    confirmLabel: 'Remove',
    onConfirm: removeFavourite,
    onClose: () => setIsConfirming(false),
  };
  return { requestRemoval, confirmation };
}
