export const WEIGHT_UNITS = ['kg', 'lb'];

const KG_PER_LB = 0.45359237;

/** Weights are stored as given. Convert only to compare, total or show. */
export function convertWeight(weight, fromUnit, toUnit) {
  if (fromUnit === toUnit) return weight;
  return toUnit === 'kg' ? weight * KG_PER_LB : weight / KG_PER_LB;
}
