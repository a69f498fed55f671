import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectStatusFilter, statusChosen } from '../../features/filter/filterSlice.js';
import { selectViewReferencePoint } from '../../features/map/mapSelectors.js';
import { frameNearestStops, frameStop } from '../../features/map/mapThunks.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { shadows, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import NoResultsLinks from '../filter/NoResultsLinks.js';

const TITLES = {
  allowed: 'No stops here are reported allowed.',
  not_allowed: 'No stops here are reported not allowed.',
  all: 'No stops in this view.',
};

export default function EmptyViewCard() {
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const status = useSelector(selectStatusFilter);
  const point = useSelector(selectViewReferencePoint);

  /** Opens the stop, and leaves the map on it for when the traveller goes back. */
  function showAllowedStop(location) {
    if (status === 'not_allowed') dispatch(statusChosen('allowed'));
    dispatch(frameStop(location));
    openDetail(location.id);
  }

  return (
    <View style={[layout.card, styles.card]}>
      <AppText variant="chip" isCompact style={layout.centredText}>
        {TITLES[status]}
      </AppText>
      <NoResultsLinks
        isCompact
        point={point}
        onShowAllowed={showAllowedStop}
        onShowNearby={() => dispatch(frameNearestStops(point))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 6, boxShadow: shadows.floating },
});
