// Stage 1: text becomes lowercase words, numbers and signs.
const LIST_MARK = /^[ \t]*(\d{1,2}[.)](?= +\p{L})|[-*•])/gmu;
// "Two thirty-five pounds" may be written £235 or £2.35.
const AS_MONEY = /£(\d+)(?:\.(\d\d))?(?![.\d]\d)/g;
const PIECE = /\d+(:\d\d){1,2}|\d+([,-]\d+)+(?![.:]?\d)|\d*\.\d+|\d+|\p{L}+|\n| -(?=\d)|\S/gu;

// "bwx8", "100kgx5" and "8xbw" have no space beside the x.
const JOINED_BY_X = /^((bw|bodyweight|bar|kgs?|lbs?|s|m|reps?|sets?)x|x(bw|bodyweight|bar))$/;
const WEIGHT_UNIT = /^(kg|kilo|lb|pound)/;
const BEFORE_REPS = ['for', 'x', '×', 'of'];

/** "82,5 kg" has a decimal comma. "for 8,5" and "8,8,6" are lists. */
function splitCommas(piece, before, after = '') {
  const isLoad = WEIGHT_UNIT.test(after) || parseInt(piece, 10) > 30;
  const isDecimal = /^\d+,(5|50|25|75)$/.test(piece) && (isLoad || !BEFORE_REPS.includes(before));
  return isDecimal ? piece.replace(',', '.') : piece.split(/([,-])/);
}

/** "8-12" is a range, which is a plan and not a set. "1,200" may be one number or two. */
function isAmbiguous(piece, before) {
  const [, low, high] = /^(\d+)-(\d+)$/.exec(piece) ?? [];
  return Number(low) < Number(high) || (/^\d,\d{3}$/.test(piece) && !BEFORE_REPS.includes(before));
}

export function splitWords(text) {
  const plain = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(LIST_MARK, '')
    .replace(AS_MONEY, '$1$2 lb');
  const pieces = plain.replace(/(?<=\p{L})-(?=\p{L})|(?<=\d)-(?=\p{L})/gu, ' ').match(PIECE) ?? [];
  return pieces.flatMap((piece, index) => {
    if (/^\d,\d00$/.test(piece) && /^(m|meters?|metres?)$/.test(pieces[index + 1])) {
      return piece.replace(',', '');
    }
    if (piece === '&') return 'and';
    if (isAmbiguous(piece, pieces[index - 1])) return '?';
    if (/^\d+[,-]/.test(piece)) return splitCommas(piece, pieces[index - 1], pieces[index + 1]);
    return JOINED_BY_X.test(piece) ? piece.split(/(x)/).filter(Boolean) : piece;
  });
}
