import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { DUPLICATE_RADIUS_METERS } from '@nightlot/domain/submission.js';
import Button from '../components/Button.js';
import ChoiceField from '../components/ChoiceField.js';
import LocationCard from '../components/location/LocationCard.js';
import PinPicker from '../components/map/PinPicker.js';
import ConfirmModal from '../components/modal/ConfirmModal.js';
import SubmissionForm from '../components/submission/SubmissionForm.js';
import TextField from '../components/TextField.js';
import { CATEGORY_LABELS } from '../constants/labels.js';
import { selectDirectory } from '../features/directory/directorySelectors.js';
import { findNearestLocations } from '../features/directory/nearbyLocations.js';
import { selectNewLocationPoint } from '../features/map/mapSelectors.js';
import { useDirectorySelector } from '../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../hooks/useOpenDetail.js';
import { useSubmissionForm } from '../hooks/useSubmissionForm.js';

const EMPTY_VALUES = {
  kind: 'new',
  name: '',
  category: null,
  status: 'unknown',
  address: '',
  comment: '',
};

export default function NewLocationScreen() {
  const openDetail = useOpenDetail();
  const directory = useDirectorySelector(selectDirectory);
  const { lat, lon } = useSelector(selectNewLocationPoint);
  const form = useSubmissionForm({ ...EMPTY_VALUES, lat, lon });
  const [duplicates, setDuplicates] = useState([]);
  const closePrompt = () => setDuplicates([]);

  function submitLocation() {
    const submission = form.validateSubmission();
    if (!submission) return;
    const nearby = findNearestLocations(directory, submission, {
      maxMeters: DUPLICATE_RADIUS_METERS,
    });
    if (nearby.length > 0) setDuplicates(nearby);
    else form.saveSubmission(submission);
  }

  function submitDuplicateLocation() {
    closePrompt();
    form.saveSubmission(form.validateSubmission());
  }

  function submitAsCorrection({ id: locationId, name }) {
    closePrompt();
    form.saveSubmission({ ...form.validateSubmission(), kind: 'correction', locationId, name });
  }

  function openDuplicate(locationId) {
    closePrompt();
    openDetail(locationId);
  }

  const hasReport = form.values.status !== 'unknown' || form.values.comment.trim() !== '';
  const pinError = form.getFieldProps('lat').error ?? form.getFieldProps('lon').error;
  return (
    <SubmissionForm title="Add a location" form={form} onSend={submitLocation}>
      <PinPicker point={form.values} error={pinError} onChange={form.changeValues} />
      <TextField
        isRequired
        label="Name"
        placeholder="Store or casino name"
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <ChoiceField
        isRequired
        label="Category"
        labels={CATEGORY_LABELS}
        {...form.getFieldProps('category')}
      />
      <TextField
        label="Address"
        placeholder="Street and number"
        autoCapitalize="words"
        {...form.getFieldProps('address')}
      />
      {duplicates.length > 0 && (
        <ConfirmModal
          title="Did you mean…?"
          message="A stop is already listed at this spot."
          confirmLabel="Send anyway"
          onConfirm={submitDuplicateLocation}
          onClose={closePrompt}
        >
          {duplicates.map((location) => (
            <Fragment key={location.id}>
              <LocationCard location={location} onOpen={openDuplicate} />
              {hasReport && (
                <Button
                  variant="outline"
                  label="Add my report to this stop"
                  onPress={() => submitAsCorrection(location)}
                />
              )}
            </Fragment>
          ))}
        </ConfirmModal>
      )}
    </SubmissionForm>
  );
}
