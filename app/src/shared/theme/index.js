export { cards, layout } from './cards.js';
export { text } from './text.js';
export { colors, radius, space, tint, TOUCH_SIZE } from './tokens.js';
