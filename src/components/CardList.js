import { FlatList } from 'react-native';
import { layout } from '../styles/layout.js';

/** A FlatList that renders one screenful first, so that a new result paints quickly. */
export default function CardList(listProps) {
  return (
    <FlatList
      contentContainerStyle={layout.list}
      initialNumToRender={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
