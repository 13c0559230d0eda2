import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useServices } from '#src/shared/state/index.js';
import { showMessage } from '#src/shared/utils/toasts.js';
import { checkFileSize, previewOf } from '../utils/importPreview.js';
import { recordsToUndo } from '../utils/importRecords.js';

export function useImport() {
  const { files, clock } = useServices();
  const { store } = useAccount();
  const { logbook } = store.getState();
  const [chosen, setChosen] = useState(null);
  const [progress, setProgress] = useState(null);
  const step = useMutation({
    mutationFn: (action) => action(),
    onSettled: () => setProgress(null),
  });

  function show(name, fileText, unit) {
    setChosen({
      name,
      fileText,
      unit,
      preview: previewOf(fileText, { logbook, unit, timeZone: clock.timeZone() }),
    });
  }

  async function pickFile() {
    const file = await files.pick();
    if (!file) return;
    setChosen(null);
    checkFileSize(file);
    await store.loadHistory();
    show(file.name, await file.readText());
  }

  function saveAll(records) {
    setProgress(0);
    return store.saveInBulk(records, { onProgress: setProgress });
  }

  async function start() {
    const undoRecords = recordsToUndo(chosen.preview.records, logbook);
    await saveAll(chosen.preview.records);
    setChosen({ ...chosen, undoRecords });
  }

  async function undo() {
    await saveAll(chosen.undoRecords);
    setChosen(null);
    showMessage('The import was undone');
  }

  return {
    ...chosen,
    progress,
    isDone: Boolean(chosen?.undoRecords),
    isBusy: step.isPending,
    error: step.error,
    pickFile: () => step.mutate(pickFile),
    chooseUnit: (unit) => show(chosen.name, chosen.fileText, unit),
    start: () => step.mutate(start),
    undo: () => step.mutate(undo),
  };
}
