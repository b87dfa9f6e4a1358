import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';

Object.assign(process.env, getEmulatorEnvironment());
