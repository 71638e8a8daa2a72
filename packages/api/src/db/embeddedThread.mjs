// A thread does not inherit its process's TypeScript loader. In the package, this file is the compiled worker.
import { register } from 'tsx/esm/api';
import { register as registerForRequire } from 'tsx/cjs/api';

register();
registerForRequire();
await import('./embeddedWorker.ts');
