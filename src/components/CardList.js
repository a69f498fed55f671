import { FlatList } from 'react-native';
import { layout } from '../styles/layout.js';

export const FIRST_SCREEN_ROW_COUNT = 6;

export default function CardList(listProps) {
  return (
    <FlatList
      contentContainerStyle={layout.list}
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
