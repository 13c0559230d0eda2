import { useState } from 'react';
import { useCreditCheck, usePaidCall } from '#src/features/credits/index.js';
import { useAccount, useProfile, useServices } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';

export function useBoardScan(onScanned) {
  const { photos } = useServices();
  const { api } = useAccount();
  const { weightUnit } = useProfile();
  const canPayFor = useCreditCheck();
  const readBoard = usePaidCall('photoScan', api.readBoard);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [scan, setScan] = useState({ photo: null, error: null });

  async function read(photo) {
    setScan({ photo, error: null });
    const { answer, error } = await readBoard({ photo }, { unit: weightUnit });
    if (error) setScan({ photo, error });
    else onScanned({ name: answer.name, exercises: answer.exercises });
  }

  async function takePhoto() {
    const isAllowed = await photos.requestCamera();
    setIsCameraDenied(!isAllowed);
    return isAllowed ? photos.take() : null;
  }

  const scanWith = (getPhoto) => async () => {
    const photo = canPayFor('photoScan') && (await getPhoto().catch(showError));
    if (photo) await read(photo);
  };

  return {
    ...scan,
    isCameraDenied,
    isReading: scan.photo !== null && scan.error === null,
    fromCamera: scanWith(takePhoto),
    fromGallery: scanWith(photos.pick),
    retry: () => read(scan.photo),
  };
}
