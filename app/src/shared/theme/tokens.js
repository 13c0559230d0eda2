export const colors = {
  page: '#0B0B0E',
  card: '#15161A',
  input: '#1C1E24',
  selected: '#252830',
  border: '#2A2D35',

  text: '#F5F5F7',
  secondary: '#A6ACB5',
  quiet: '#8B93A1',

  accent: '#C6F24E',
  onAccent: '#0B0B0E',

  calories: '#FF6F7C',
  protein: '#62B6FF',
  carbs: '#FFB23E',
  fat: '#C79BFF',
  record: '#FFD54A',
  danger: '#FF6B61',
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { row: 16, card: 20, sheet: 28, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** A colour at 10%, with a border at 25%. */
export function tint(color) {
  return { backgroundColor: `${color}1A`, borderColor: `${color}40`, borderWidth: 1 };
}
