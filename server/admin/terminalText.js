const CONTROL_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Quotes a traveller's text so that it cannot move the cursor or imitate another line. */
export function quoteText(text) {
  return JSON.stringify(text).replace(
    CONTROL_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatLocation({ id, name, city, region, postalCode }) {
  return `${id} ${quoteText(name)}, ${city}, ${region} ${postalCode}`.trim();
}
