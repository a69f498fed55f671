import { layout } from '../../styles/layout.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import BaseModal from './BaseModal.js';

export default function ConfirmModal({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onShow,
  onConfirm,
  onClose,
  children,
}) {
  const actions = (
    <>
      <Button label={cancelLabel} variant="quiet" onPress={onClose} style={layout.fill} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={layout.fill}
      />
    </>
  );
  return (
    <BaseModal title={title} actions={actions} onShow={onShow} onClose={onClose}>
      {message && <AppText>{message}</AppText>}
      {children}
    </BaseModal>
  );
}
