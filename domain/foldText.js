const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʼ]/g;

/** Normalizes `text` for comparison: no case, accents, apostrophes or redundant spaces. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(/[ \u00a0]{2,}|\u00a0/g, ' ')
    .toLowerCase()
    .trim();
}
