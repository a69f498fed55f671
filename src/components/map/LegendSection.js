import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import AppText from '../AppText.js';
import PinImage from '../location/PinImage.js';
import Section from '../Section.js';

const ENTRIES = [
  { status: 'allowed', label: 'Reported allowed' },
  { status: 'not_allowed', label: 'Reported not allowed' },
  { status: 'allowed', isOld: true, label: 'Outlined: the report is over two years old' },
  { status: 'unknown', label: 'No reports yet' },
];

export default function LegendSection() {
  return (
    <Section title="What the pins mean">
      <View>
        {ENTRIES.map(({ label, ...pin }) => (
          <View key={label} style={layout.row}>
            <PinImage pin={{ category: 'discount_store', ...pin }} size={32} />
            <AppText style={layout.fill}>{label}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary">
        A number is a group of stops. With a green tick, at least one of them is reported allowed.
      </AppText>
    </Section>
  );
}
