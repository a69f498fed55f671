import { useSelector } from 'react-redux';
import { saveFavourite, selectFavourite } from '../../features/favourites/favouritesSlice.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { useFavouriteRemoval } from '../../hooks/useFavouriteRemoval.js';
import { colors } from '../../styles/theme.js';
import { getLocalTimestamp } from '../../utils/clock.js';
import IconButton from '../IconButton.js';
import ConfirmModal from '../modal/ConfirmModal.js';

export default function FavouriteButton({ location: { id, name, city, region } }) {
  const dispatchWithToast = useDispatchWithToast();
  const favourite = useSelector((state) => selectFavourite(state, id));
  const { requestRemoval, confirmation } = useFavouriteRemoval(favourite);

  function addFavourite() {
    const record = {
      locationId: id,
      locationLabel: `${name}, ${city}, ${region}`,
      note: '',
      createdAt: getLocalTimestamp(),
    };
    dispatchWithToast(saveFavourite(record), 'Favourite not saved');
  }

  if (!favourite)
    return <IconButton icon="star-outline" label="Add to favourites" onPress={addFavourite} />;
  return (
    <>
      <IconButton
        icon="star"
        label="Remove from favourites"
        color={colors.primary}
        onPress={requestRemoval}
      />
      {confirmation && <ConfirmModal {...confirmation} />}
    </>
  );
}
