import CategoryButton from '../components/filter/CategoryButton.js';
import FilterPanel from '../components/filter/FilterPanel.js';
import SearchBox from '../components/filter/SearchBox.js';
import StatusChips from '../components/filter/StatusChips.js';
import DirectoryList from '../components/location/DirectoryList.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { selectStatusCounts } from '../features/directory/directorySelectors.js';
import { useDirectorySelector } from '../hooks/useDirectorySelector.js';

export default function ListScreen() {
  const counts = useDirectorySelector(selectStatusCounts);
  return (
    <ScreenFrame isList title="List" headerAction={<CategoryButton />}>
      <FilterPanel>
        <SearchBox />
        <StatusChips counts={counts} />
      </FilterPanel>
      <DirectoryList />
    </ScreenFrame>
  );
}
