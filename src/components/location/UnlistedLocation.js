import EmptyMessage from '../EmptyMessage.js';
import ScreenFrame from '../ScreenFrame.js';

/** Replaces a screen whose location an update has just removed. */
export default function UnlistedLocation({ title }) {
  return (
    <ScreenFrame title={title}>
      <EmptyMessage icon="storefront-outline" title="Location no longer listed" />
    </ScreenFrame>
  );
}
