import { UserFacingError } from '../../utils/UserFacingError.js';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { createMapsUrl, createPhoneUrl, fillUrlTemplate } from './handoffUrls.js';

const NO_BROWSER_MESSAGE = 'No browser is installed.';

function openUrl(links, url, failureMessage) {
  return links.openUrl(url).catch((cause) => {
    throw new UserFacingError('open_failed', failureMessage, { cause });
  });
}

function requireSetting(value) {
  if (!value) throw new UserFacingError('not_configured', 'This is not set up in this build.');
  return value;
}

export const callLocation = createFeatureThunk('handoffs/call', (location, { extra: { links } }) =>
  openUrl(
    links,
    createPhoneUrl(location),
    `This device can’t dial. The number is ${location.phone}.`,
  ),
);

export const openInMapsApp = createFeatureThunk(
  'handoffs/openMaps',
  (location, { extra: { links } }) =>
    openUrl(links, createMapsUrl(location, links.platform), 'No maps app is installed.'),
);

export const openLocationSettings = createFeatureThunk(
  'handoffs/openSettings',
  (access, { extra: { links } }) => links.openLocationSettings(access),
);

export const openWebPage = createFeatureThunk('handoffs/openWebPage', (url, { extra: { links } }) =>
  openUrl(links, url, NO_BROWSER_MESSAGE),
);

export const searchWeb = createFeatureThunk(
  'handoffs/searchWeb',
  (location, { extra: { links, config } }) =>
    openUrl(
      links,
      fillUrlTemplate(requireSetting(config.webSearchUrl), location),
      NO_BROWSER_MESSAGE,
    ),
);

export const sendToTripPlanner = createFeatureThunk(
  'handoffs/sendToTripPlanner',
  (location, { extra: { links, config } }) => {
    const storeUrl =
      links.platform === 'ios' ? config.tripPlannerAppStoreUrl : config.tripPlannerPlayStoreUrl;
    // canOpenURL is false for an installed app whose scheme is undeclared, so the link is tried.
    return links
      .openUrl(fillUrlTemplate(requireSetting(config.tripPlannerUrl), location))
      .catch(() => openUrl(links, requireSetting(storeUrl), 'The app store could not be opened.'));
  },
);
