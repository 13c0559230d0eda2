import { useMutation } from '@tanstack/react-query';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Choice, Notice, Sheet } from '#src/shared/components/index.js';
import { useAccount, useServices } from '#src/shared/state/index.js';
import { layout } from '#src/shared/theme/index.js';
import { EXPORT_FILES } from '../services/exportFiles.js';

export function ExportSheet() {
  const { files } = useServices();
  const account = useAccount();
  const [chosen, setChosen] = useState('account');
  const sharing = useMutation({
    mutationFn: async ({ write, ...file }) => files.share({ ...file, text: await write(account) }),
  });
  const choice = (name) => ({ isChosen: chosen === name, onPress: () => setChosen(name) });

  return (
    <Sheet
      title="Export data"
      footer={
        <Button
          label="Export"
          busy={sharing.isPending}
          onPress={() => sharing.mutate(EXPORT_FILES[chosen])}
        />
      }
    >
      {sharing.error && <Notice tone="error" message={sharing.error.message} />}
      <View role="radiogroup" aria-label="What to export" style={layout.stack}>
        <Choice
          icon={FileBraces}
          title="Everything"
          detail="JSON that Platespeak can restore"
          {...choice('account')}
        />
        <Choice
          icon={FileSpreadsheet}
          title="Sets"
          detail="CSV for a spreadsheet"
          {...choice('sets')}
        />
        <Choice
          icon={FileSpreadsheet}
          title="Meals"
          detail="CSV for a spreadsheet"
          {...choice('meals')}
        />
      </View>
    </Sheet>
  );
}
