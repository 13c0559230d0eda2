import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Text, View } from 'react-native';
import { Card, Pill } from '#src/shared/components/index.js';
import { layout, text } from '#src/shared/theme/index.js';
import { signedText } from '#src/shared/utils/format.js';

/** `summary` is what a screen reader says in place of the chart. `change` is `{ amount, unit }`. */
export function ChartCard({ title, takeaway, change, summary, chart, children }) {
  return (
    <Card>
      <View>
        <View style={layout.row}>
          <Text role="heading" style={[text.cardTitle, layout.fill]}>
            {title}
          </Text>
          {change && (
            <Pill
              icon={change.amount < 0 ? TrendingDown : TrendingUp}
              label={`${signedText(change.amount)}${change.unit}`}
            />
          )}
        </View>
        <Text style={text.detail}>{takeaway}</Text>
      </View>
      {chart && (
        <View accessible role="img" aria-label={`${title} chart. ${summary}`}>
          {chart}
        </View>
      )}
      {children}
    </Card>
  );
}
