import pLimit from 'p-limit';
import {beginWork, type Context} from '../context';
import type {Sweep} from './job';

const SWEEP_EVERY_MS = 10_000;

export function startSweeper(context: Context, sweeps: Sweep[]) {
  const inTurn = pLimit(1);

  const sweepNow = () =>
    inTurn(async () => {
      for (const sweep of sweeps) {
        await sweep(beginWork(context)).catch((err: unknown) =>
          context.log.error({err}, `The sweep ${sweep.name} failed`),
        );
      }
    });

  const timer = setInterval(() => {
    if (inTurn.activeCount === 0) {
      void sweepNow();
    }
  }, SWEEP_EVERY_MS);

  return {sweepNow, stop: () => inTurn(() => clearInterval(timer))};
}
