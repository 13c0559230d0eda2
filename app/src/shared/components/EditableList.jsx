import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { cards, colors, layout } from '../theme/index.js';
import { Button } from './Button.jsx';
import { ListRow } from './ListRow.jsx';

/**
 * Rows that each open into their fields, one at a time. `describe(item)` gives a row's `title`,
 * `detail` and `problem`. `renderFields(item, change)` gives its fields.
 */
export function EditableList({ items, onChange, describe, renderFields, noun, newItem }) {
  const [openIndex, setOpenIndex] = useState(items.length === 1 ? 0 : null);

  function add() {
    setOpenIndex(items.length);
    onChange([...items, newItem]);
  }

  function remove(index) {
    setOpenIndex(null);
    onChange(items.toSpliced(index, 1));
  }

  return (
    <View style={layout.stack}>
      {items.map((item, index) => {
        const { title, detail, problem } = describe(item);
        const isOpen = index === openIndex;
        const Mark = isOpen ? ChevronUp : Pencil;
        const change = (changes) => onChange(items.with(index, { ...item, ...changes }));
        return (
          <View key={index} style={[cards.row, styles.item]}>
            <ListRow
              aria-expanded={isOpen}
              title={title || `New ${noun}`}
              detail={problem && !isOpen ? <Text style={styles.problem}>{problem}</Text> : detail}
              trailing={<Mark color={colors.quiet} size={18} />}
              style={styles.summary}
              onPress={() => setOpenIndex(isOpen ? null : index)}
            />
            {isOpen && (
              <View style={styles.fields}>
                {renderFields(item, change)}
                {items.length > 1 && (
                  <Button
                    compact
                    variant="quiet"
                    icon={Trash}
                    label={`Remove ${noun}`}
                    onPress={() => remove(index)}
                  />
                )}
              </View>
            )}
          </View>
        );
      })}
      <Button compact variant="quiet" icon={Plus} label={`Add ${noun}`} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: 12 },
  summary: { borderWidth: 0, paddingHorizontal: 0 },
  fields: { gap: 12, paddingBottom: 12 },
  problem: { color: colors.danger },
});
