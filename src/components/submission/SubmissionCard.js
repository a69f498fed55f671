import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { STATUS_CHOICE_LABELS } from '../../constants/labels.js';
import { selectIsOnline } from '../../features/connection/connectionSlice.js';
import { selectSendingId } from '../../features/submissions/deliverySlice.js';
import { deleteSubmission } from '../../features/submissions/submissionsSlice.js';
import { flushSubmissions, queueSubmission } from '../../features/submissions/submissionsThunks.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { layout } from '../../styles/layout.js';
import { colors, tones } from '../../styles/theme.js';
import { formatDate } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import DeleteButton from '../DeleteButton.js';
import Pill from '../Pill.js';

const STATE_DISPLAYS = {
  queued: {
    label: 'Queued',
    tone: tones.pending,
    note: 'Saved on this phone until the server can be reached.',
  },
  sending: { label: 'Sending', tone: tones.info, note: 'Contacting the server…' },
  sent: { label: 'Sent', tone: tones.success, note: 'Received for review. Thank you!' },
  failed: { label: 'Failed', tone: tones.error },
};

export default function SubmissionCard({ submission }) {
  const dispatchWithToast = useDispatchWithToast();
  const isOnline = useSelector(selectIsOnline);
  const isSending = useSelector((rootState) => selectSendingId(rootState) === submission.id);
  const { id, kind, name, status, comment, createdAt, error } = submission;
  const state = isSending ? 'sending' : submission.state;
  const { label, tone, note } = STATE_DISPLAYS[state];
  const isRefusedInReview = useDirectorySelector((rootState, dataset) =>
    dataset.refusedIds.includes(id),
  );
  const canRetry = state === 'failed' || (state === 'queued' && isOnline);

  function retrySubmission() {
    const thunk = state === 'failed' ? queueSubmission(submission) : flushSubmissions();
    dispatchWithToast(thunk, 'Report not updated');
  }

  return (
    <View testID="submission-card" style={[layout.card, layout.listItem]}>
      <View style={layout.row}>
        <AppText variant="cardTitle" numberOfLines={2} style={layout.fill}>
          {name}
        </AppText>
        <Pill tone={tone} label={label} />
      </View>
      <AppText variant="secondary">
        {[
          kind === 'new' ? 'New location' : 'Correction',
          STATUS_CHOICE_LABELS[status],
          formatDate(createdAt),
        ].join(' · ')}
      </AppText>
      {comment !== '' && <AppText>{comment}</AppText>}
      <View style={layout.row}>
        <AppText variant="secondary" color={error ? colors.error : undefined} style={layout.fill}>
          {error ?? (isRefusedInReview ? 'Reviewed, and not published.' : note)}
        </AppText>
        {canRetry && <Button isCompact variant="outline" label="Retry" onPress={retrySubmission} />}
        {!isSending && (
          <DeleteButton
            itemName={`report on ${name}`}
            title="Delete this report?"
            message={
              state === 'sent'
                ? 'It is removed from this phone. The copy you sent is not withdrawn.'
                : 'It has not been sent, and will be lost.'
            }
            onDelete={() => dispatchWithToast(deleteSubmission(id), 'Report not deleted')}
          />
        )}
      </View>
    </View>
  );
}
