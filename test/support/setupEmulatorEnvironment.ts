import http from 'node:http';

import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';

Object.assign(process.env, getEmulatorEnvironment());

// While Babel blocks the event loop, an emulator can close an idle connection unnoticed.
http.globalAgent = new http.Agent({ keepAlive: false });

// Firebase Auth does not clear its request timeout after a network failure, and that timer would
// keep Jest from exiting for up to 60 s.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...args) => setReferencedTimeout(...args).unref();
