import { useRef, useState } from 'react';
import TextField from '../TextField.js';
import ConfirmModal from './ConfirmModal.js';

/**
 * Asks for one text. `onSubmit(text)` resolves to an error message, which is shown beside the
 * field because a toast would be hidden behind the modal, or to nothing, which closes it.
 */
export default function TextPromptModal({
  title,
  confirmLabel,
  initialText = '',
  requiredMessage,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  async function submitText() {
    if (requiredMessage && text.trim() === '') {
      setError(requiredMessage);
      return;
    }
    setIsBusy(true);
    const errorMessage = await onSubmit(text.trim());
    setIsBusy(false);
    if (errorMessage) setError(errorMessage);
    else onClose();
  }

  return (
    <ConfirmModal
      title={title}
      confirmLabel={confirmLabel}
      isBusy={isBusy}
      // Not autoFocus: Android shows no keyboard before the dialog's window has focus.
      onShow={() => inputRef.current?.focus()}
      onConfirm={submitText}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </ConfirmModal>
  );
}
