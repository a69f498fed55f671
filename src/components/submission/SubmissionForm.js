import { ScrollView } from 'react-native';
import { countCharacters, MAX_COMMENT_LENGTH } from '@nightlot/domain/submission.js';
import { STATUS_CHOICE_LABELS } from '../../constants/labels.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import ConfirmModal from '../modal/ConfirmModal.js';
import ScreenFrame from '../ScreenFrame.js';
import TextField from '../TextField.js';
import SubmissionsLink from './SubmissionsLink.js';

/** The fields that both modes share, below `children`. `form` comes from useSubmissionForm. */
export default function SubmissionForm({ title, form, onSend, children }) {
  const footer = (
    <>
      {form.hasErrors && (
        <AppText variant="badge" isCompact color={colors.error} style={layout.centredText}>
          Check the fields marked in red.
        </AppText>
      )}
      <Button label="Send" onPress={onSend} />
    </>
  );
  const commentLength = `${countCharacters(form.values.comment)}/${MAX_COMMENT_LENGTH}`;

  return (
    <ScreenFrame title={title} footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        {children}
        <ChoiceField
          label="Is overnight parking allowed?"
          labels={STATUS_CHOICE_LABELS}
          {...form.getFieldProps('status')}
        />
        <TextField
          multiline
          label="Comment"
          placeholder="Who you asked, where to park, any signs"
          hint={`${commentLength} · Optional. Other travellers see it after review.`}
          {...form.getFieldProps('comment')}
        />
        <SubmissionsLink />
      </ScrollView>
      {form.discardPrompt && (
        <ConfirmModal
          isDestructive
          title="Discard this report?"
          message="What you typed will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...form.discardPrompt}
        />
      )}
    </ScreenFrame>
  );
}
