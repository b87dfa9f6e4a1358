import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';

Object.assign(process.env, getEmulatorEnvironment());

// Firebase Auth does not clear its request timeout after a network failure, and that timer would
// keep Jest from exiting for up to 60 s.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...args) => setReferencedTimeout(...args).unref();
