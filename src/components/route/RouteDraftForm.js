import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { pickGpxFile } from '../../features/gpx/gpxThunks.js';
import { formatCorridor } from '../../features/savedRoutes/routeText.js';
import {
  CORRIDOR_WIDTHS_MILES,
  DEFAULT_CORRIDOR_MILES,
  MAX_ROUTE_NAME_LENGTH,
} from '../../features/savedRoutes/savedRoutesSlice.js';
import { frameRoute, importRoute } from '../../features/savedRoutes/savedRoutesThunks.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { layout } from '../../styles/layout.js';
import { formatCount } from '../../utils/formatters.js';
import Button from '../Button.js';
import ChoiceField from '../ChoiceField.js';
import LinkRow from '../LinkRow.js';
import Notice from '../Notice.js';
import ScreenFrame from '../ScreenFrame.js';
import TextField from '../TextField.js';

/** The second step of Import GPX: naming and saving a file that has been read. */
export default function RouteDraftForm({ draft }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const units = useSelector(selectUnits);
  const [name, setName] = useState(draft.name);
  const [corridorMiles, setCorridorMiles] = useState(DEFAULT_CORRIDOR_MILES);
  const [isSaving, setIsSaving] = useState(false);

  async function saveDraft() {
    setIsSaving(true);
    const route = { ...draft, name: name.trim() || draft.name, corridorMiles };
    if (await dispatchWithToast(importRoute(route), 'Route not saved')) {
      dispatch(frameRoute(route));
      navigation.popTo('Map');
    } else {
      setIsSaving(false);
    }
  }

  const corridorLabels = Object.fromEntries(
    CORRIDOR_WIDTHS_MILES.map((miles) => [miles, formatCorridor(miles, units)]),
  );
  return (
    <ScreenFrame
      title="Import GPX"
      footer={<Button label="Import" isBusy={isSaving} onPress={saveDraft} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
        <TextField
          label="Route name"
          hint={formatCount(draft.pointCount, 'point')}
          placeholder={draft.name}
          maxLength={MAX_ROUTE_NAME_LENGTH}
          value={name}
          onChange={setName}
        />
        {draft.originalPointCount > draft.pointCount && (
          <Notice>{`Simplified from ${formatCount(draft.originalPointCount, 'point')}. The shape and both ends are kept.`}</Notice>
        )}
        {draft.skippedPointCount > 0 && (
          <Notice>{`Left out ${formatCount(draft.skippedPointCount, 'point')} with no valid position.`}</Notice>
        )}
        {draft.isSparse && (
          <Notice>
            These points are far apart and will be joined by straight lines, not roads. Export the
            trip as a track to follow the roads.
          </Notice>
        )}
        <ChoiceField
          label="Corridor width"
          hint="Stops up to this far from the route are listed."
          labels={corridorLabels}
          value={String(corridorMiles)}
          onChange={(miles) => setCorridorMiles(Number(miles))}
        />
        <LinkRow
          icon="document-outline"
          label="Choose another file"
          onPress={() => dispatch(pickGpxFile())}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
