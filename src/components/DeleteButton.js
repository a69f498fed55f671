import { useState } from 'react';
import IconButton from './IconButton.js';
import ConfirmModal from './modal/ConfirmModal.js';

/** An icon button that calls `onDelete` after a confirmation. */
export default function DeleteButton({ itemName, title, message, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${itemName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmModal
          isDestructive
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
