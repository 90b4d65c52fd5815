// The digits of every Indic script are at offsets 0x66 to 0x6F of its 128-character Unicode block.
const indicBlockSize = 0x80;
const indicZeroOffset = 0x66;

function toAsciiDigit(character) {
  const value = (character.charCodeAt(0) % indicBlockSize) - indicZeroOffset;
  return value >= 0 && value <= 9 ? String(value) : '';
}

/** Returns the digits of `text` as ASCII, including those typed in an Indic script. */
export function extractDigits(text) {
  return text.replace(/[\u0900-\u0DFF]/g, toAsciiDigit).replace(/\D/g, '');
}
