import fs from 'node:fs';
import path from 'node:path';

import ports from '../ports';
import { buildHelper } from './server';

const dataFolder = path.join(__dirname, '..', '.data');
fs.mkdirSync(dataFolder, { recursive: true });

const previewOrigin = `http://localhost:${ports.metro}`;

buildHelper({ dataFolder, previewOrigin, serverUrl: `http://127.0.0.1:${ports.server}` })
  .listen({ host: '127.0.0.1', port: ports.helper })
  .then(() => console.log(`To see Dogear in a browser, open ${previewOrigin}`));
