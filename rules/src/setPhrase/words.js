// Stage 1: text becomes lowercase words, numbers and signs.
const LIST_MARK = /^[ \t]*(\d{1,2}[.)](?= +\p{L})|[-*•])/gmu;
const PIECE = /\d+(:\d\d){1,2}|\d+([,-]\d+)+(?![.:]?\d)|\d*\.\d+|\d+|\p{L}+|\n| -(?=\d)|\S/gu;

// "bwx8" and "100kgx5" have no space before the x.
const WORD_THEN_X = /^(bw|bar|kgs?|lbs?|s|reps?|sets?)x$/;
const WEIGHT_UNIT = /^(kg|kilo|lb|pound)/;
const BEFORE_REPS = ['for', 'x', '×', 'of'];

/** "82,5 kg" has a decimal comma. "for 8,5" and "8,8,6" are lists. */
function splitCommas(piece, before, after = '') {
  const isLoad = WEIGHT_UNIT.test(after) || parseInt(piece, 10) > 30;
  const isDecimal = /^\d+,(5|50|25|75)$/.test(piece) && (isLoad || !BEFORE_REPS.includes(before));
  return isDecimal ? piece.replace(',', '.') : piece.split(/([,-])/);
}

/** "8-12" is a range, which is a plan and not a set. "1,200" may be one number or two. */
function isAmbiguous(piece) {
  const [, low, high] = /^(\d+)-(\d+)$/.exec(piece) ?? [];
  return Number(low) < Number(high) || /^\d,\d{3}$/.test(piece);
}

export function splitWords(text) {
  const plain = text.toLowerCase().replace(/['’]/g, '').replace(LIST_MARK, '');
  const pieces = plain.replace(/(?<=\p{L})-(?=\p{L})|(?<=\d)-(?=\p{L})/gu, ' ').match(PIECE) ?? [];
  return pieces.flatMap((piece, index) => {
    if (/^\d,\d00$/.test(piece) && /^(m|meters?|metres?)$/.test(pieces[index + 1])) {
      return piece.replace(',', '');
    }
    if (isAmbiguous(piece)) return '?';
    if (/^\d+[,-]/.test(piece)) return splitCommas(piece, pieces[index - 1], pieces[index + 1]);
    return WORD_THEN_X.test(piece) ? [piece.slice(0, -1), 'x'] : piece;
  });
}
