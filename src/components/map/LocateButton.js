import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { townDismissed } from '../../features/filter/filterSlice.js';
import { openLocationSettings } from '../../features/handoffs/handoffsThunks.js';
import { recentreRequested } from '../../features/map/mapSlice.js';
import { selectStablePosition } from '../../features/position/positionSlice.js';
import { checkPositionAccess } from '../../features/position/positionThunks.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { colors } from '../../styles/theme.js';
import { displayToast } from '../../utils/displayToast.js';
import IconButton from '../IconButton.js';
import ConfirmModal from '../modal/ConfirmModal.js';

const ACCESS_PROMPTS = {
  denied: {
    title: 'Nightlot can’t use your location',
    message: 'Allow location in your phone’s settings, or search for a town in List.',
  },
  services_off: {
    title: 'Location is switched off',
    message: 'Switch on location in your phone’s settings, or search for a town in List.',
  },
};

export default function LocateButton() {
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const position = useSelector(selectStablePosition);
  const [blockedAccess, setBlockedAccess] = useState(null);

  async function centreOnPosition() {
    const { payload: access } = await dispatch(checkPositionAccess({ shouldPrompt: true }));
    if (access !== 'granted') {
      setBlockedAccess(access === 'services_off' ? access : 'denied');
      return;
    }
    dispatch(townDismissed());
    dispatch(recentreRequested());
    if (!position)
      displayToast('info', 'Finding your position', 'With no signal this can take a minute.');
  }

  function openSettings() {
    setBlockedAccess(null);
    dispatchWithToast(openLocationSettings(blockedAccess), 'Settings not opened');
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="locate"
        label="Show my position"
        color={position ? colors.position : colors.textSecondary}
        onPress={centreOnPosition}
      />
      {blockedAccess && (
        <ConfirmModal
          {...ACCESS_PROMPTS[blockedAccess]}
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={openSettings}
          onClose={() => setBlockedAccess(null)}
        />
      )}
    </>
  );
}
