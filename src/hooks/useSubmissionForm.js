import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { submissionSchema } from '@nightlot/domain/submission.js';
import { selectIsOffline } from '../features/connection/connectionSlice.js';
import { queueSubmission } from '../features/submissions/submissionsThunks.js';
import { getLocalTimestamp } from '../utils/clock.js';
import { displayToast } from '../utils/displayToast.js';
import { useDispatchWithToast } from './useDispatchWithToast.js';
import { useServices } from './useServices.js';

const TEXT_FIELDS = ['name', 'address', 'comment'];

/** The state that both modes of the submission form share. */
export function useSubmissionForm(initialValues) {
  const navigation = useNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const isOffline = useSelector(selectIsOffline);
  const { createId } = useServices();
  // One id for the form's lifetime, so that a double tap on Send saves one submission.
  const [prefilledValues] = useState(() => ({ ...initialValues, id: createId() }));
  const [editedValues, setEditedValues] = useState({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const values = { ...prefilledValues, ...editedValues };
  const hasTypedText = TEXT_FIELDS.some((field) => editedValues[field]);
  usePreventRemove(hasTypedText && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const parseValues = () =>
    submissionSchema.safeParse({ ...values, createdAt: getLocalTimestamp() });
  const error = showsErrors && parseValues().error;
  const errors = error ? z.flattenError(error).fieldErrors : {};
  const changeValues = (changes) => setEditedValues((current) => ({ ...current, ...changes }));

  return {
    values,
    isStatusChosen: 'status' in editedValues,
    changeValues,
    getFieldProps: (field) => ({
      value: values[field],
      error: errors[field]?.[0],
      onChange: (value) => changeValues({ [field]: value }),
    }),
    hasErrors: Object.keys(errors).length > 0,

    /** Returns the valid submission, or shows the errors and returns undefined. */
    validateSubmission() {
      setShowsErrors(true);
      return parseValues().data;
    },

    async saveSubmission(submission) {
      if (!(await dispatchWithToast(queueSubmission(submission), 'Report not saved'))) return;
      const message = isOffline
        ? 'It is queued and will be sent when you are online.'
        : 'Other travellers will see it once it has been reviewed.';
      displayToast('success', 'Report saved. Thank you!', message);
      setIsSaved(true);
    },

    discardPrompt: blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
