import { useSelector } from 'react-redux';
import CardList from '../components/CardList.js';
import EmptyMessage from '../components/EmptyMessage.js';
import FavouriteCard from '../components/location/FavouriteCard.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { selectFavourites } from '../features/favourites/favouritesSlice.js';

export default function FavouritesScreen() {
  const favourites = useSelector(selectFavourites);
  return (
    <ScreenFrame isList title="Favourites">
      <CardList
        data={favourites}
        keyExtractor={({ locationId }) => locationId}
        renderItem={({ item }) => <FavouriteCard favourite={item} />}
        ListEmptyComponent={
          <EmptyMessage icon="star-outline" title="Tap the star on a location to save it." />
        }
      />
    </ScreenFrame>
  );
}
