import uuid from 'react-native-uuid';

/** Small enough to read out and type into the Generate sheet. */
const DRAWN_SEED_LIMIT = 1_000_000;

export function newId(): string {
  return uuid.v4();
}

export function drawSeed(): number {
  return Math.floor(Math.random() * DRAWN_SEED_LIMIT);
}
