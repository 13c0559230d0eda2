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
  // `take` is there once the viewfinder is ready.
  const [camera, setCamera] = useState({ state: 'closed', take: null });
  const [scan, setScan] = useState({ photo: null, error: null });

  async function read(photo) {
    setScan({ photo, error: null });
    if (camera.state === 'open') setCamera({ state: 'closed' });
    const { answer, error } = await readBoard({ photo }, { unit: weightUnit });
    if (error) setScan({ photo, error });
    else onScanned({ name: answer.name, exercises: answer.exercises });
  }

  async function openCamera() {
    if (canPayFor('photoScan')) {
      setCamera({ state: (await photos.requestCamera()) ? 'open' : 'denied' });
    }
  }

  const scanWith = (getPhoto) => async () => {
    const photo = canPayFor('photoScan') && (await getPhoto().catch(showError));
    if (photo) await read(photo);
  };

  return {
    ...scan,
    camera,
    isReading: scan.photo !== null && scan.error === null,
    openCamera: () => openCamera().catch(showError),
    setShutter: (take) => setCamera({ state: 'open', take }),
    fromCamera: scanWith(camera.take),
    fromGallery: scanWith(photos.pick),
    retry: () => read(scan.photo),
  };
}
