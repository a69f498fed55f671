import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '../../features/connection/connectionSlice.js';
import { clearWeather, selectWeather } from '../../features/weather/weatherSlice.js';
import { requestWeather } from '../../features/weather/weatherThunks.js';
import Button from '../Button.js';
import ForecastSection from '../detail/ForecastSection.js';
import EmptyMessage from '../EmptyMessage.js';
import LoadingMessage from '../LoadingMessage.js';
import SheetModal from './SheetModal.js';

export default function WeatherModal({ location: { city, lat, lon }, onClose }) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const { status, error, result: forecast } = useSelector(selectWeather);

  useEffect(() => {
    if (!isOffline) dispatch(requestWeather({ lat, lon }));
  }, [dispatch, isOffline, lat, lon]);
  useEffect(() => () => dispatch(clearWeather()), [dispatch]);

  function renderContent() {
    if (forecast) return <ForecastSection forecast={forecast} />;
    if (!isOffline && status !== 'failed') return <LoadingMessage label="Loading the weather…" />;
    return (
      <EmptyMessage
        icon="cloud-offline-outline"
        title="Weather needs a connection."
        detail={error?.message}
      >
        <Button
          label="Try again"
          variant="outline"
          onPress={() => dispatch(requestWeather({ lat, lon }))}
        />
      </EmptyMessage>
    );
  }

  return (
    <SheetModal title={`Weather in ${city}`} onClose={onClose}>
      {renderContent()}
    </SheetModal>
  );
}
