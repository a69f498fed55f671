import { DataError } from '../validation.js';

/** Runs `command`, and reports a DataError as one line and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof DataError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
