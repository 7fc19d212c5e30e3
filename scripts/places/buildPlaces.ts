import { InputError } from './errors';
import { runBuild } from './runBuild';

try {
  runBuild(process.argv.slice(2), console.log);
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`No output written: ${error.message}`);
  process.exitCode = 1;
}
