import {StartupError} from './settings';

/** Runs an entry point, and reports a failure that can be mended in its own words. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Lets work under way finish when the process is asked to stop. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= runCommand(close).then(() => process.exit(0));
    });
  }
}
