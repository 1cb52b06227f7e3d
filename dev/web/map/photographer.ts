import {memoize} from 'es-toolkit';
import pLimit from 'p-limit';
import type {Camera} from './camera';
import type {Appearance} from './palette';
import {createTownMap} from './townMap';

interface Shot extends Camera {
  appearance: Appearance;
}

const inTurn = pLimit(1);

const hiddenMapFor = memoize(
  (shot: Shot) => {
    const container = document.createElement('div');
    container.className = 'hidden-map';
    document.body.append(container);
    return createTownMap(container, shot, shot.appearance);
  },
  {getCacheKey: shot => shot.appearance},
);

function take(shot: Shot) {
  const map = hiddenMapFor(shot);
  map.getContainer().style.width = `${shot.width}px`;
  map.getContainer().style.height = `${shot.height}px`;
  map.resize().jumpTo({center: shot.center, zoom: shot.zoom});
  // The canvas can be read only in the frame that drew it.
  return new Promise<string>(resolve => {
    map.once('idle', () => resolve(map.getCanvas().toDataURL()));
  });
}

/** Resolves a picture's URL. One hidden map takes them all: WebGL contexts are few and dear. */
export const photographMap = memoize((shot: Shot) => inTurn(take, shot), {
  getCacheKey: shot => JSON.stringify(shot),
});
