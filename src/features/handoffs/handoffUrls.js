/** `encodeURIComponent` leaves these alone, but a parenthesis ends a `geo:` label. */
function encodeComponent(value) {
  return encodeURIComponent(value).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Fills `{lat}`, `{lon}`, `{name}`, `{id}` and `{query}` in a configured URL. */
export function fillUrlTemplate(template, { id, name, city, region, lat, lon }) {
  const values = { id, name, lat, lon, query: `${name} ${city} ${region}` };
  return template.replace(/\{(lat|lon|name|id|query)\}/g, (placeholder, key) =>
    encodeComponent(values[key]),
  );
}

export function createPhoneUrl({ phone }) {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

export function createMapsUrl(location, platform) {
  const template =
    platform === 'ios'
      ? 'https://maps.apple.com/?ll={lat},{lon}&q={name}'
      : 'geo:0,0?q={lat},{lon}({name})';
  return fillUrlTemplate(template, location);
}

/** Whether the Street View page may navigate to `url`: web pages, never other apps or files. */
export function isWebUrl(url) {
  return /^https?:\/\//i.test(url) || url === 'about:blank';
}
