import { View } from 'react-native';
import { cards } from '../theme/index.js';

export function Card({ style, ...rest }) {
  return <View style={[cards.card, style]} {...rest} />;
}
