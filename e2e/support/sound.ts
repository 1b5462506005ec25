import type { Phone } from '@/e2e/support/Phone';

/** Taps the audio elements that the phone plays from now on. The result reads what is audible, or NaN for silence. */
export async function listenToPhone(phone: Phone) {
  const probe = await phone.screen.locator('body').evaluateHandle(() => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 });
    const tappedElements = new WeakSet<HTMLMediaElement>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (!tappedElements.has(this))
        context.createMediaElementSource(this).connect(analyser).connect(context.destination);
      tappedElements.add(this);
      return play.call(this);
    };
    return analyser;
  });

  return function readPitchHz() {
    return probe.evaluate((analyser) => {
      const levelsDb = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(levelsDb);
      const peakDb = Math.max(...levelsDb);
      const pitchHz = (levelsDb.indexOf(peakDb) * analyser.context.sampleRate) / analyser.fftSize;
      // The preview records multiples of 50 Hz.
      return peakDb < -70 ? NaN : Math.round(pitchHz / 50) * 50;
    });
  };
}
