import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectMatchCountUnderAll } from '../../features/directory/directorySelectors.js';
import { searchChanged, statusChosen } from '../../features/filter/filterSlice.js';
import { selectReferencePoint } from '../../features/map/mapSelectors.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { formatCount } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import LinkRow from '../LinkRow.js';
import NoResultsLinks from './NoResultsLinks.js';

export default function EmptyListSection() {
  const dispatch = useDispatch();
  const openDetail = useOpenDetail();
  const point = useSelector(selectReferencePoint);
  const matchCount = useDirectorySelector(selectMatchCountUnderAll);
  return (
    <View style={layout.stack}>
      <AppText variant="cardTitle" style={[layout.centredText, styles.title]}>
        No locations match.
      </AppText>
      {matchCount > 0 && (
        <LinkRow
          icon="search"
          label={`Show ${formatCount(matchCount, 'matching stop')} under All`}
          onPress={() => dispatch(statusChosen('all'))}
        />
      )}
      <AppText variant="label">{`Around ${point.name ?? 'you'}`}</AppText>
      <NoResultsLinks
        point={point}
        onShowAllowed={({ id }) => openDetail(id)}
        onShowNearby={() => dispatch(searchChanged(''))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: spacing.lg } });
