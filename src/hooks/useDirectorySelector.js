import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useServices } from './useServices.js';

/** `useSelector` for selectors that take `(state, dataset)`. */
export function useDirectorySelector(selector, isEqual) {
  const { activeDataset } = useServices();
  return useSelector((state) => selector(state, activeDataset.current), isEqual);
}

/** Keeps its last value while the screen is covered, so that a hidden screen does not re-render. */
export function useFocusedDirectorySelector(selector) {
  const isFocused = useIsFocused();
  return useDirectorySelector(selector, (previous, next) => !isFocused || previous === next);
}
