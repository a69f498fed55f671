import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { searchChanged, selectSearch } from '../../features/filter/filterSlice.js';
import { prepareSearch } from '../../features/filter/filterThunks.js';
import { layout } from '../../styles/layout.js';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../../styles/theme.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';

const MAX_SEARCH_LENGTH = 100;

export default function SearchBox() {
  const dispatch = useDispatch();
  const search = useSelector(selectSearch);
  const changeSearch = (text) => dispatch(searchChanged(text));
  return (
    <View style={[layout.row, styles.box]}>
      <Icon name="search" size={18} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label="Search locations"
        placeholder="Store, town or postal code"
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={search}
        onChangeText={changeSearch}
        onFocus={() => dispatch(prepareSearch())}
        style={styles.input}
      />
      {search !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          color={colors.textMuted}
          onPress={() => changeSearch('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.base,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
  },
});
