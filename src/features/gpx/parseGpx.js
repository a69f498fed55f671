import { decodeXML } from 'entities/decode';
import { InvalidGpxError } from './InvalidGpxError.js';

// Matches the start of a comment or CDATA section, or a tag that affects the result. No part can
// run past the next "<", which keeps the scan linear.
const TOKEN_PATTERN =
  /<(?:(!--|!\[CDATA\[)|(\/?)(?:[\w.-]+:)?(trkpt|rtept|rpt|trkseg|trk|rte|wpt|name|metadata|author|extensions|gpx)(?=[\s/>])([^<>]*)>)/g;
const LAT_PATTERN = /\slat\s*=\s*["']\s*([-+\d.,eE]+)\s*["']/;
const LON_PATTERN = /\slon\s*=\s*["']\s*([-+\d.,eE]+)\s*["']/;
const SECTION_TERMINATORS = { '!--': '-->', '![CDATA[': ']]>' };
const TOKENS_PER_STEP = 500;

function readCoordinate(pattern, attributes) {
  const match = pattern.exec(attributes);
  // Some exporters write the decimal separator of their locale.
  return match ? Number(match[1].replace(',', '.')) : NaN;
}

function addPoint(content, pieces, attributes) {
  const lat = readCoordinate(LAT_PATTERN, attributes);
  const lon = readCoordinate(LON_PATTERN, attributes);
  // Receivers write 0,0 when they have no fix.
  const isValid = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
  if (isValid) pieces[pieces.length - 1].push([lat, lon]);
  else content.skippedPointCount++;
}

/** Returns the text of the element whose content starts at `start`, up to its next tag. */
function readElementText(text, start) {
  const partPattern = /([^<]+)|<!\[CDATA\[([^]*?)\]\]>|<!--[^]*?-->/y;
  partPattern.lastIndex = start;
  let elementText = '';
  for (let part = partPattern.exec(text); part; part = partPattern.exec(text)) {
    elementText += part[1] ? decodeXML(part[1]) : (part[2] ?? '');
  }
  return elementText.replace(/\s+/g, ' ').trim();
}

function addName(content, parent, text, start) {
  if (parent === 'gpx' || parent === 'metadata')
    content.documentName ||= readElementText(text, start);
  else if (parent === 'trk') content.trackName ||= readElementText(text, start);
  else if (parent === 'rte') content.routeName ||= readElementText(text, start);
}

function addElement(content, element, attributes) {
  if (element === 'trkpt') addPoint(content, content.trackPieces, attributes);
  // Garmin keeps the road's shape in gpxx:rpt elements under each route point.
  else if (element === 'rtept' || element === 'rpt')
    addPoint(content, content.routePieces, attributes);
  else if (element === 'trk' || element === 'trkseg') content.trackPieces.push([]);
  else if (element === 'rte') content.routePieces.push([]);
  else if (element === 'wpt') content.hasWaypoints = true;
}

function* scanDocument(text) {
  const content = {
    documentName: '',
    trackName: '',
    routeName: '',
    trackPieces: [[]],
    routePieces: [[]],
    hasWaypoints: false,
    skippedPointCount: 0,
  };
  const tokenPattern = new RegExp(TOKEN_PATTERN);
  const openElements = [];
  let tokenCount = 0;

  for (let token = tokenPattern.exec(text); token; token = tokenPattern.exec(text)) {
    const { 1: sectionStart, 2: closingSlash, 3: element, 4: attributes } = token;
    if (++tokenCount % TOKENS_PER_STEP === 0) yield tokenPattern.lastIndex / text.length;

    if (sectionStart) {
      const sectionEnd = text.indexOf(SECTION_TERMINATORS[sectionStart], tokenPattern.lastIndex);
      if (sectionEnd === -1) break;
      tokenPattern.lastIndex = sectionEnd;
      continue;
    }
    const parent = openElements[openElements.length - 1];
    if (!parent && (element !== 'gpx' || closingSlash)) throw new InvalidGpxError('not_gpx');

    if (closingSlash) {
      if (element === 'gpx') return content;
      if (element === parent) openElements.pop();
    } else if (attributes.endsWith('/')) {
      if (element === 'gpx') return content;
      addElement(content, element, attributes);
    } else {
      if (element === 'name') addName(content, parent, text, tokenPattern.lastIndex);
      else addElement(content, element, attributes);
      openElements.push(element);
    }
  }
  const hasRootTag = /<(\w+:)?gpx[\s>]/.test(text);
  throw new InvalidGpxError(hasRootTag ? 'truncated' : 'not_gpx');
}

/**
 * A generator that yields the fraction of `text` scanned, and returns
 * `{ name, pieces, skippedPointCount }`; `name` is null if the file has none.
 * It throws only InvalidGpxError.
 */
export function* parseGpx(text) {
  const content = yield* scanDocument(text);
  const trackPieces = content.trackPieces.filter((piece) => piece.length > 0);
  const routePieces = content.routePieces.filter((piece) => piece.length > 0);
  // A file with both holds the same trip twice, and the track is the more detailed.
  const usesTracks = trackPieces.length > 0;
  const pieces = usesTracks ? trackPieces : routePieces;
  if (pieces.length === 0)
    throw new InvalidGpxError(content.hasWaypoints ? 'only_waypoints' : 'no_points');

  const { documentName, trackName, routeName, skippedPointCount } = content;
  const name = documentName || (usesTracks ? trackName || routeName : routeName || trackName);
  return { name: name || null, pieces, skippedPointCount };
}
