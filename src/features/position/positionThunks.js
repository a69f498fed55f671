import { createFeatureThunk } from '../createFeatureThunk.js';

/** With `shouldPrompt`, the system asks for permission if it still may. */
export const checkPositionAccess = createFeatureThunk(
  'position/checkAccess',
  ({ shouldPrompt }, { extra }) => extra.position.checkAccess({ shouldPrompt }),
);
