import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeStatusWithCaveats } from '../../features/directory/statusText.js';
import { selectNearestAllowedStop, selectReferencePoint } from '../../features/map/mapSelectors.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { colors, tones } from '../../styles/theme.js';
import { formatDistanceAndDirection } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CallButton from '../location/CallButton.js';
import Touchable from '../Touchable.js';

export default function NearestStopCard() {
  const openDetail = useOpenDetail();
  const location = useDirectorySelector(selectNearestAllowedStop);
  const point = useSelector(selectReferencePoint);
  const units = useSelector(selectUnits);

  if (!location) {
    return (
      <View style={layout.footerBar}>
        <AppText variant="secondary" isCompact style={layout.fill}>
          No stop in these categories is reported allowed.
        </AppText>
      </View>
    );
  }

  const openLocation = () => openDetail(location.id);
  return (
    <View testID="nearest-stop" style={layout.footerBar}>
      <Touchable onPress={openLocation} style={layout.fill}>
        <AppText
          variant="badge"
          color={colors.primary}
          isCompact
          numberOfLines={1}
        >{`Nearest allowed to ${point.name ?? 'you'}`}</AppText>
        <AppText variant="cardTitle" isCompact numberOfLines={1}>
          {location.name}
        </AppText>
        <AppText variant="secondary" isCompact numberOfLines={1}>
          <AppText variant="chip" isCompact>
            {formatDistanceAndDirection(point, location, units)}
          </AppText>
          {` straight-line · ${location.city}, ${location.region}`}
        </AppText>
        <AppText variant="badge" isCompact color={tones.success.text}>
          {describeStatusWithCaveats(location)}
        </AppText>
      </Touchable>
      {location.phone ? (
        <CallButton isCompact label="Call" location={location} />
      ) : (
        <Button isCompact variant="outline" label="Details" onPress={openLocation} />
      )}
    </View>
  );
}
