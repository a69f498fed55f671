import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { openWebPage } from '../../features/handoffs/handoffsThunks.js';
import { selectUnits } from '../../features/settings/settingsSlice.js';
import {
  formatTemperature,
  formatWeekday,
  formatWind,
  MISSING_READING,
} from '../../features/weather/weatherText.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function ForecastSection({
  forecast: { current, days, attribution, attributionUrl },
}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  return (
    <>
      <View style={[layout.wideRow, styles.current]}>
        <AppText variant="display" isCompact>
          {formatTemperature(current.temperatureCelsius, units)}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="cardTitle">{current.conditions ?? MISSING_READING}</AppText>
          <AppText variant="secondary">{`Wind ${formatWind(current, units)}`}</AppText>
        </View>
      </View>
      {days.map(({ date, conditions, highCelsius, lowCelsius }) => (
        <View key={date} accessible style={layout.wideRow}>
          <View style={layout.fill}>
            <AppText variant="label">{formatWeekday(date)}</AppText>
            <AppText variant="secondary">{conditions ?? MISSING_READING}</AppText>
          </View>
          <View style={styles.range}>
            <AppText variant="label">{`High ${formatTemperature(highCelsius, units)}`}</AppText>
            <AppText variant="secondary">{`Low ${formatTemperature(lowCelsius, units)}`}</AppText>
          </View>
        </View>
      ))}
      {attributionUrl ? (
        <Touchable role="link" onPress={() => dispatch(openWebPage(attributionUrl))}>
          <AppText variant="caption" style={styles.link}>
            {attribution}
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="caption">{attribution}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  current: { padding: spacing.lg, borderRadius: radii.base, backgroundColor: colors.highlight },
  range: { alignItems: 'flex-end' },
  link: { textDecorationLine: 'underline' },
});
