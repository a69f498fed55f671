import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import ChoiceField from '../components/ChoiceField.js';
import ScreenFrame from '../components/ScreenFrame.js';
import Section from '../components/Section.js';
import DatabaseSection from '../components/settings/DatabaseSection.js';
import SubmissionsLink from '../components/submission/SubmissionsLink.js';
import { DATA_CREDITS } from '../constants/credits.js';
import { STATUS_FILTER_LABELS, UNIT_LABELS } from '../constants/labels.js';
import { selectDefaultStatus, selectUnits } from '../features/settings/settingsSlice.js';
import { saveSetting } from '../features/settings/settingsThunks.js';
import { useDispatchWithToast } from '../hooks/useDispatchWithToast.js';
import { layout } from '../styles/layout.js';

export default function SettingsScreen() {
  const dispatchWithToast = useDispatchWithToast();
  const units = useSelector(selectUnits);
  const defaultStatus = useSelector(selectDefaultStatus);
  const changeSetting = (name, value) =>
    dispatchWithToast(saveSetting({ name, value }), 'Setting not saved');

  return (
    <ScreenFrame title="Settings">
      <ScrollView contentContainerStyle={layout.page}>
        <ChoiceField
          label="Distance units"
          labels={UNIT_LABELS}
          value={units}
          onChange={(value) => changeSetting('units', value)}
        />
        <ChoiceField
          label="Default filter"
          hint="The filter that Nightlot opens with."
          labels={STATUS_FILTER_LABELS}
          value={defaultStatus}
          onChange={(value) => changeSetting('defaultStatus', value)}
        />
        <SubmissionsLink />
        <DatabaseSection />
        <Section title="About">
          <AppText>
            Nightlot is not affiliated with any of the listed establishments. A status is what
            travellers reported, never a guarantee, so call ahead.
          </AppText>
          <AppText variant="label">Data credits</AppText>
          {DATA_CREDITS.map((credit) => (
            <AppText key={credit} variant="secondary">
              {credit}
            </AppText>
          ))}
        </Section>
      </ScrollView>
    </ScreenFrame>
  );
}
