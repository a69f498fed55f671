// `npm run build:assets`: draws the icon, splash and pin images in assets/ from the theme.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { colors, statusTones } from '../src/styles/theme.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '..', 'assets');
// The image is the pin's touch target.
const PIN_SIZE = 44;
const WHITE = colors.surface;

// Paths are centred on the origin, which is the pin's anchor.
const CATEGORY_SHAPES = {
  discount_store: 'M-14 0a14 14 0 1 0 28 0a14 14 0 1 0-28 0Z',
  warehouse_club: 'M-12-12h24v24h-24Z',
  outfitter: 'M0-16.5L13-4.5V12H-13V-4.5Z',
  casino: 'M0-16.5L16.5 0L0 16.5L-16.5 0Z',
};
const STATUS_MARKS = {
  allowed: 'M-5.5 0.5L-1.5 4.5L5-3.5',
  not_allowed: 'M-4-4L4 4M4-4L-4 4',
  unknown: 'M-3.5-3.2C-3.5-8 3.8-8 3.8-3.4C3.8-0.6 0-0.8 0 1.8M0 6.2v0.1',
};

function writePng(fileName, viewBox, widthPixels, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
    stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: widthPixels },
    font: { loadSystemFonts: false },
  };
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), new Resvg(svg, options).render().asPng());
}

function writePin(name, content) {
  const viewBox = `${-PIN_SIZE / 2} ${-PIN_SIZE / 2} ${PIN_SIZE} ${PIN_SIZE}`;
  for (const scale of [1, 2, 3]) {
    const suffix = scale === 1 ? '' : `@${scale}x`;
    writePng(`pins/${name}${suffix}.png`, viewBox, PIN_SIZE * scale, content);
  }
}

function drawPin(shape, status, isOutlined) {
  const { solid, tint, text } = statusTones[status];
  const scale = status === 'unknown' ? 0.8 : 1;
  return `<g transform="scale(${scale})">
    <path d="${shape}" transform="translate(0 1)" stroke="black" stroke-width="7" opacity="0.15"/>
    <path d="${shape}" stroke="${WHITE}" stroke-width="7"/>
    <path d="${shape}" fill="${isOutlined ? tint : solid}" stroke="${solid}" stroke-width="3.5"/>
    <path d="${STATUS_MARKS[status]}" fill="none" stroke="${isOutlined ? text : WHITE}" stroke-width="2.8"/>
  </g>`;
}

/** A motorhome under a crescent moon, centred on the origin. */
function drawLogo(scale) {
  return `<mask id="logo" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
    <g transform="scale(${scale})">
      <circle cx="17" cy="-23" r="11" fill="white"/><circle cx="22.5" cy="-27" r="9.5"/>
      <path d="M-8-30l1.3 3.7l3.7 1.3l-3.7 1.3l-1.3 3.7l-1.3-3.7l-3.7-1.3l3.7-1.3Z" fill="white"/>
      <circle cx="-22" cy="-18" r="1.6" fill="white"/>
      <path d="M-27-6H19a5 5 0 0 1 1 9.9L26 13l3 1a4 4 0 0 1 3 4v5a3 3 0 0 1-3 3H-29a3 3 0 0 1-3-3V-1a5 5 0 0 1 5-5Z" fill="white"/>
      <rect x="-26" y="2" width="16" height="9" rx="2"/><rect x="-5" y="2" width="9" height="19" rx="2"/>
      <path d="M11 7h5.5l3.5 5.5h-9Z" stroke="black" stroke-width="2"/>
      <circle cx="-18" cy="26" r="8"/><circle cx="19" cy="26" r="8"/>
      <g fill="none" stroke="white" stroke-width="3.8"><circle cx="-18" cy="26" r="4"/><circle cx="19" cy="26" r="4"/></g>
    </g>
  </mask>
  <rect x="-50" y="-50" width="100" height="100" fill="${WHITE}" mask="url(#logo)"/>`;
}

for (const [category, shape] of Object.entries(CATEGORY_SHAPES)) {
  for (const status of Object.keys(STATUS_MARKS)) {
    writePin(`${category}_${status}`, drawPin(shape, status, false));
    if (status !== 'unknown') writePin(`${category}_${status}_old`, drawPin(shape, status, true));
  }
}
writePin(
  'position',
  `<circle r="17" fill="${colors.position}" opacity="0.18"/>
   <circle r="8" fill="${colors.position}" stroke="${WHITE}" stroke-width="3"/>`,
);
writePin(
  'target',
  `<circle r="16" fill="${colors.text}" stroke="${WHITE}" stroke-width="3"/>
   <path d="M0-10v5M0 10v-5M-10 0h5M10 0h-5M0 0v0.1" stroke="${WHITE}" stroke-width="3"/>`,
);

const LOGO_VIEW_BOX = '-50 -50 100 100';
const background = `<rect x="-50" y="-50" width="100" height="100" fill="${colors.accent}"/>`;
writePng('icon.png', LOGO_VIEW_BOX, 1024, background + drawLogo(1));
writePng('adaptive-icon.png', LOGO_VIEW_BOX, 1024, drawLogo(0.68));
writePng('splash.png', LOGO_VIEW_BOX, 1024, drawLogo(1));
