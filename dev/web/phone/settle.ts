import {delay} from 'es-toolkit';

const LOOK_EVERY_MS = 60;
/** A skeleton pulses for ever, so markup gets only so long to stop changing. */
const PATIENCE_MS = 2500;

const isDrawn = () =>
  document.fonts.status === 'loaded' &&
  !document.querySelector('[data-map-drawing]') &&
  Array.from(document.images).every(
    image => image.complete || image.loading === 'lazy',
  ) &&
  document
    .getAnimations()
    .every(
      ({effect, playState}) =>
        playState !== 'running' || effect?.getTiming().iterations === Infinity,
    );

/** Resolves once fonts, pictures and maps are drawn and nothing is sliding. */
export async function settle(): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  let moving;
  do {
    const before = document.body.innerHTML;
    await delay(LOOK_EVERY_MS);
    await new Promise(requestAnimationFrame);
    moving = before !== document.body.innerHTML && performance.now() < deadline;
  } while (moving || !isDrawn());
}
