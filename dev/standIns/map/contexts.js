import { createContext } from 'react';

export const LeafletMapContext = createContext(null);
export const LeafletMarkerContext = createContext(null);
