import { useState } from 'react';
import Button from '../components/Button.js';
import LocationHeading from '../components/location/LocationHeading.js';
import ConfirmModal from '../components/modal/ConfirmModal.js';
import SubmissionForm from '../components/submission/SubmissionForm.js';
import { STATUS_CHOICE_LABELS } from '../constants/labels.js';
import { useLocationById } from '../hooks/useLocationById.js';
import { useSubmissionForm } from '../hooks/useSubmissionForm.js';

export default function CorrectionScreen({ route }) {
  // Kept as it was on opening, so that a dataset update cannot remove the form and its text.
  const [location] = useState(useLocationById(route.params.locationId));
  const { id: locationId, name, category, status, lat, lon, address } = location;
  const form = useSubmissionForm({
    kind: 'correction',
    locationId,
    name,
    category,
    status,
    lat,
    lon,
    address,
    comment: '',
  });
  const [unconfirmedSubmission, setUnconfirmedSubmission] = useState(null);

  function sendCorrection() {
    const submission = form.validateSubmission();
    if (!submission) return;
    // Sending the prefilled status unconfirmed would date an old report to this month.
    if (form.isStatusChosen || submission.status === 'unknown') form.saveSubmission(submission);
    else setUnconfirmedSubmission(submission);
  }

  function sendWithStatus(confirmedStatus) {
    setUnconfirmedSubmission(null);
    form.saveSubmission({ ...unconfirmedSubmission, status: confirmedStatus });
  }

  const statusLabel = STATUS_CHOICE_LABELS[status].toLowerCase();
  return (
    <SubmissionForm title="Location Comment" form={form} onSend={sendCorrection}>
      <LocationHeading location={location} />
      {unconfirmedSubmission && (
        <ConfirmModal
          title={`Still ${statusLabel}?`}
          message={`Confirm only if you know that overnight parking is ${statusLabel} here now.`}
          confirmLabel="Confirm"
          onConfirm={() => sendWithStatus(status)}
          onClose={() => setUnconfirmedSubmission(null)}
        >
          {unconfirmedSubmission.comment !== '' && (
            <Button
              variant="outline"
              label="Send only my comment"
              onPress={() => sendWithStatus('unknown')}
            />
          )}
        </ConfirmModal>
      )}
    </SubmissionForm>
  );
}
