// The owner's command line: `npm run shop`. It reads the merchant's own settings.
import { readConfig } from '../config';
import { gatewayFor } from '../gateways/fromConfig';
import { createProgram } from './program';

function settings() {
  const config = readConfig(process.env);
  return { database: config.DATABASE_URL, gateway: gatewayFor(config) };
}

createProgram(settings, process.stdout)
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => {
    // The reader of a pipe, such as `head`, has had enough.
    if (error.code === 'EPIPE') return;
    console.error(error.message || error.code);
    process.exitCode = 1;
  });
