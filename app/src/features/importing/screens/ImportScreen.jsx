import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { Text, View } from 'react-native';
import {
  BackHeader,
  Bar,
  Button,
  EmptyState,
  FigureTile,
  Notice,
  Screen,
  Section,
  Segments,
} from '#src/shared/components/index.js';
import { UNIT_LABELS } from '#src/shared/copy/labels.js';
import { layout, text } from '#src/shared/theme/index.js';
import { formatDay, wholeText } from '#src/shared/utils/format.js';
import { SkippedRows } from '../components/SkippedRows.jsx';
import { useImport } from '../hooks/useImport.js';

function Actions({ importing }) {
  const navigation = useNavigation();
  const { preview, unit, isBusy, isDone } = importing;
  if (isDone) {
    return (
      <>
        <Button variant="secondary" label="Undo import" busy={isBusy} onPress={importing.undo} />
        <Button label="Done" disabled={isBusy} onPress={navigation.goBack} />
      </>
    );
  }
  if (!preview?.records.length) {
    return (
      <Button icon={FileUp} label="Choose a file" busy={isBusy} onPress={importing.pickFile} />
    );
  }
  return (
    <>
      <Button
        compact
        variant="quiet"
        label="Choose another file"
        disabled={isBusy}
        onPress={importing.pickFile}
      />
      <Button
        label="Import"
        busy={isBusy}
        disabled={!preview.namesUnit && !unit}
        onPress={importing.start}
      />
    </>
  );
}

function Preview({ importing }) {
  const { name, preview, unit, isDone, isBusy } = importing;
  const { records, counts, span, namesUnit } = preview;
  if (records.length === 0) {
    return <Notice title="Nothing new to import" message={`${name} adds nothing to your log.`} />;
  }
  return (
    <>
      <Section title={isDone ? 'Imported' : 'Ready to import'} detail={name}>
        <View style={layout.columns}>
          <FigureTile label="Workouts" value={wholeText(counts.workouts)} />
          <FigureTile label="Sets" value={wholeText(counts.sets)} />
          {counts.meals > 0 && <FigureTile label="Meals" value={wholeText(counts.meals)} />}
        </View>
        {span && (
          <Text style={text.detail}>
            {span.map((day) => formatDay(day, 'd MMM yyyy')).join(' to ')}
          </Text>
        )}
      </Section>
      {!namesUnit && !isDone && !isBusy && (
        <Section title="Which unit are its weights in?">
          <Segments
            label="Unit"
            options={UNIT_LABELS}
            value={unit}
            onChange={importing.chooseUnit}
          />
          <Text style={text.detail}>The file does not say.</Text>
        </Section>
      )}
    </>
  );
}

export function ImportScreen() {
  const importing = useImport();
  const { preview, progress, error } = importing;

  return (
    <Screen
      header={<BackHeader title="Import history" />}
      footer={<Actions importing={importing} />}
    >
      {error && <Notice tone="error" message={error.message} />}
      {preview ? (
        <Preview importing={importing} />
      ) : (
        <EmptyState
          icon={Download}
          title="Bring your history"
          message="Choose a CSV export from Strong, Hevy or FitNotes, or a Platespeak export. You see what it holds before anything is added."
        />
      )}
      {progress !== null && (
        <View
          accessible
          role="progressbar"
          aria-label="Saving"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <Bar share={progress} />
        </View>
      )}
      {preview && <SkippedRows skipped={preview.skipped} />}
    </Screen>
  );
}
