import { callLocation } from '../../features/handoffs/handoffsThunks.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import Button from '../Button.js';

export default function CallButton({ location, ...buttonProps }) {
  const dispatchWithToast = useDispatchWithToast();
  const label = `Call ${location.phone}`;
  return (
    <Button
      icon="call"
      label={label}
      aria-label={label}
      onPress={() => dispatchWithToast(callLocation(location), 'Call not started')}
      {...buttonProps}
    />
  );
}
