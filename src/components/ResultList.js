import { useDeferredValue, useEffect, useRef } from 'react';
import CardList, { FIRST_SCREEN_ROW_COUNT } from './CardList.js';

// Keyed by rank, so that a new result updates the mounted rows instead of replacing them.
const getRankKey = (item, rank) => String(rank);

/** A list of query results. A new `queryKey` returns it to the top and paints one screenful first. */
export default function ResultList({ queryKey, data, ...listProps }) {
  const listRef = useRef(null);
  const isNewQuery = useDeferredValue(queryKey) !== queryKey;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  const rows = isNewQuery ? data.slice(0, FIRST_SCREEN_ROW_COUNT) : data;
  return <CardList ref={listRef} data={rows} keyExtractor={getRankKey} {...listProps} />;
}
