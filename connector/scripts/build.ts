import { fileURLToPath } from 'node:url';

import { buildConnector } from './buildConnector';

const entryPath = await buildConnector(fileURLToPath(new URL('../dist', import.meta.url)));
console.log(`Built Rowpad Connector. Start it with: node ${entryPath} --help`);
