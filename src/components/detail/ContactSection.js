import { View } from 'react-native';
import { openInMapsApp } from '../../features/handoffs/handoffsThunks.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { layout } from '../../styles/layout.js';
import Button from '../Button.js';
import CallButton from '../location/CallButton.js';
import Notice from '../Notice.js';

const CALL_AHEAD_ADVICE = 'Overnight rules change. Call ahead before you arrive.';

export default function ContactSection({ location }) {
  const dispatchWithToast = useDispatchWithToast();
  const hasPhone = location.phone !== '';
  return (
    <View style={layout.stack}>
      <Notice>
        {hasPhone
          ? CALL_AHEAD_ADVICE
          : `${CALL_AHEAD_ADVICE} We have no number for this stop, so look it up or ask inside.`}
      </Notice>
      {hasPhone && <CallButton location={location} />}
      <Button
        icon="map-outline"
        label="Open in maps app"
        variant={hasPhone ? 'outline' : 'primary'}
        onPress={() => dispatchWithToast(openInMapsApp(location), 'Maps not opened')}
      />
    </View>
  );
}
