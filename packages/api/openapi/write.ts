import { writeFileSync } from 'node:fs';
import { buildDocument } from './document';

writeFileSync('docs/openapi.json', JSON.stringify(buildDocument()));
