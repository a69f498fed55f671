/** Behaves as an iPhone with a browser and a dialler, and without the trip planner. */
export const links = {
  platform: 'ios',

  async openUrl(url) {
    const { protocol } = new URL(url);
    if (!['http:', 'https:', 'tel:'].includes(protocol))
      throw new Error(`No app handles ${protocol}`);
    window.open(url, protocol === 'tel:' ? '_self' : '_blank', 'noopener');
  },

  async openLocationSettings() {
    window.alert('In this preview, allow location in the browser’s site settings.');
  },
};
