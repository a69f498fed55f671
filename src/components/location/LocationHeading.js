import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CATEGORY_LABELS } from '../../constants/labels.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import { colors } from '../../styles/theme.js';
import { formatDistanceAndDirection } from '../../utils/formatters.js';
import AppText from '../AppText.js';

export default function LocationHeading({ location, origin }) {
  const units = useSelector(selectUnits);
  const { name, category, address, city, region, postalCode } = location;
  const distance =
    origin && `${formatDistanceAndDirection(origin, location, units)} from ${origin.name ?? 'you'}`;
  return (
    <View>
      <AppText variant="hero" role="heading" aria-level={2}>
        {name}
      </AppText>
      <AppText variant="label">
        {[CATEGORY_LABELS[category], distance].filter(Boolean).join(' · ')}
      </AppText>
      <AppText selectable color={colors.textSecondary}>
        {[address, city, `${region} ${postalCode}`.trim()].filter(Boolean).join(', ')}
      </AppText>
    </View>
  );
}
