export function roundTo(value, decimals) {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export function sumOf(items, valueOf) {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** Reads a typed number with a decimal point or comma. Anything else gives null. */
export function readDecimal(text) {
  const typed = text.trim();
  // "1,200" could mean 1200 or 1.2, and no field needs three decimals.
  if (!/^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(typed)) return null;
  return Number(typed.replace(',', '.'));
}
