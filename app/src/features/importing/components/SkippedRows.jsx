import { plural } from '@platespeak/rules/setText';
import { useState } from 'react';
import { Text } from 'react-native';
import { Button, Card, Section } from '#src/shared/components/index.js';
import { layout, text } from '#src/shared/theme/index.js';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 100;

export function SkippedRows({ skipped }) {
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  if (skipped.length === 0) return null;
  return (
    <Section title="Skipped" detail={plural(skipped.length, 'row')}>
      <Card style={layout.stack}>
        {skipped.slice(0, shownCount).map(({ line, entry, reason }) => (
          <Text key={line ?? entry} style={text.detail}>
            {line ? `Line ${line}` : `Entry ${entry}`}: {reason}
          </Text>
        ))}
        {skipped.length > shownCount && (
          <Button
            compact
            variant="secondary"
            label="Show more"
            onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
          />
        )}
      </Card>
    </Section>
  );
}
