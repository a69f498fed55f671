import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectDatasetMeta, selectDatasetUpdate } from '../../features/dataset/datasetSlice.js';
import { updateDataset } from '../../features/dataset/datasetThunks.js';
import { formatCount, formatDate } from '../../utils/formatters.js';
import { displayToast } from '../../utils/displayToast.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ProgressBar from '../ProgressBar.js';
import Section from '../Section.js';

export default function DatabaseSection() {
  const dispatch = useDispatch();
  const { version, publishedAt, locationCount } = useSelector(selectDatasetMeta);
  const { status, progress } = useSelector(selectDatasetUpdate);

  async function checkForUpdate() {
    try {
      const isUpdated = await dispatch(updateDataset()).unwrap();
      displayToast(
        'success',
        isUpdated ? 'Database updated' : 'Up to date',
        'You have the newest reports.',
      );
    } catch (error) {
      displayToast('error', 'Update failed', error.message);
    }
  }

  return (
    <Section title="Database">
      <View>
        <AppText variant="label">{`Version ${version}`}</AppText>
        <AppText variant="secondary">{`${formatDate(publishedAt)} · ${formatCount(locationCount, 'location')}`}</AppText>
      </View>
      {progress !== null && <ProgressBar label="Updating" fraction={progress} />}
      <Button
        variant="outline"
        icon="cloud-download-outline"
        label="Check for update"
        isBusy={status === 'loading'}
        onPress={checkForUpdate}
      />
    </Section>
  );
}
