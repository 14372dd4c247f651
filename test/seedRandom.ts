import { createRandom } from '@/src/music/random';

// The app draws its seeds and ids from this, so a test file sees the same ones on every run.
Math.random = createRandom(1).next;
