import { layout } from '../../styles/layout.js';
import Button from '../Button.js';
import BaseModal from './BaseModal.js';

/** A bottom sheet whose only action is Close. */
export default function SheetModal({ title, onClose, children }) {
  const closeButton = (
    <Button label="Close" variant="quiet" onPress={onClose} style={layout.fill} />
  );
  return (
    <BaseModal isSheet title={title} actions={closeButton} onClose={onClose}>
      {children}
    </BaseModal>
  );
}
