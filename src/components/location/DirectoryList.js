import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectDirectory,
  selectFilter,
  selectListIndexes,
  selectOrigin,
} from '../../features/directory/directorySelectors.js';
import { selectSearch, selectTown } from '../../features/filter/filterSlice.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import { layout } from '../../styles/layout.js';
import { formatCount } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import ResultList from '../ResultList.js';
import EmptyListSection from '../filter/EmptyListSection.js';
import TownChip from '../filter/TownChip.js';
import TownSuggestions from '../filter/TownSuggestions.js';
import DirectoryCard from './DirectoryCard.js';

export default function DirectoryList() {
  const openDetail = useOpenDetail();
  const directory = useDirectorySelector(selectDirectory);
  const indexes = useDirectorySelector(selectListIndexes);
  const origin = useSelector(selectOrigin);
  const search = useSelector(selectSearch);
  const queryKey = JSON.stringify([useSelector(selectFilter), useSelector(selectTown), search]);

  const header = (
    <View style={[layout.stack, layout.listItem]}>
      <TownChip />
      {search !== '' && <TownSuggestions search={search} />}
      <View style={layout.spacedRow}>
        <AppText variant="label" aria-live="polite">
          {formatCount(indexes.length, 'location')}
        </AppText>
        <AppText variant="caption">{origin ? 'By straight-line distance' : 'By name'}</AppText>
      </View>
    </View>
  );

  return (
    <ResultList
      queryKey={queryKey}
      testID="directory-list"
      data={indexes}
      renderItem={({ item: index }) => (
        <DirectoryCard
          directory={directory}
          index={index}
          origin={origin}
          onOpen={openDetail}
          style={layout.listItem}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyListSection}
    />
  );
}
