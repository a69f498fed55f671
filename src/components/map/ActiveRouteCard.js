import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { clearActiveRoute } from '../../features/activeRoute/activeRouteSlice.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { formatDistance, formatDuration } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

export default function ActiveRouteCard({ route }) {
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const units = useSelector(selectUnits);
  return (
    <View testID="active-route" style={layout.footerBar}>
      <Touchable onPress={() => openDetail(route.targetId)} style={layout.fill}>
        <AppText variant="cardTitle" isCompact>
          {`${formatDistance(route.distanceMeters, units)} · ${formatDuration(route.durationSeconds)}`}
        </AppText>
        <AppText variant="secondary" isCompact numberOfLines={2}>
          {route.startLabel
            ? `From ${route.startLabel} to ${route.targetName}`
            : `To ${route.targetName}`}
        </AppText>
        <AppText variant="badge" isCompact color={tones.pending.text}>
          This route is not checked for an RV’s height or weight.
        </AppText>
        <AppText variant="caption" isCompact>
          {route.attribution}
        </AppText>
      </Touchable>
      <IconButton icon="close" label="Clear route" onPress={() => dispatch(clearActiveRoute())} />
    </View>
  );
}
