import { useEffect, useState } from 'react';

import { pickFiles } from '@/dev/device/browserDocuments';
import type { SimulatedPhone } from '@/dev/simulation/Simulation';

async function playPictureSource({ conditions, sourceVideo }: SimulatedPhone): Promise<void> {
  const { pictureSource } = conditions.getState();
  if (sourceVideo.srcObject instanceof MediaStream) sourceVideo.srcObject.getTracks().forEach((track) => track.stop());
  sourceVideo.pause();
  sourceVideo.srcObject = null;
  if (pictureSource === 'studio') return;
  if (pictureSource === 'webcam') {
    sourceVideo.srcObject = await navigator.mediaDevices.getUserMedia({ video: { width: 1280, height: 720 } });
  } else {
    const [file] = await pickFiles({ accept: 'video/*' });
    if (!file) throw new Error('No file was chosen');
    sourceVideo.src = URL.createObjectURL(file);
  }
  await sourceVideo.play();
}

/** Plays the source that the `pictureSource` condition selects. Returns a message when it had to return to the studio. */
export function usePictureSource(phone: SimulatedPhone): string | null {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    // A chosen file does not survive a reload, and a page should not turn the webcam on by itself.
    phone.conditions.setState({ pictureSource: 'studio' });
    return phone.conditions.subscribe((conditions, previousConditions) => {
      if (conditions.pictureSource === previousConditions.pictureSource) return;
      setErrorMessage(null);
      playPictureSource(phone).catch((error: Error) => {
        phone.conditions.setState({ pictureSource: 'studio' });
        setErrorMessage(`Showing the studio: ${error.message}`);
      });
    });
  }, [phone]);

  return errorMessage;
}
