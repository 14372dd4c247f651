import { STYLES } from '@/src/composer/styles/styles';
import type { Category } from '@/src/music/categories';

import type { Brief } from './brief';
import type { Origin, Setting } from './encoding/setting';
import type { Temperatures } from './frameWriter';

/** How the network is asked for a column's parts. */
interface Manner {
  /** Whose habits to lean on. With none, the network blends them all. */
  origin?: Origin;
  temperatures: Temperatures;
  candidates: number;
}

export const MANNERS: Record<Category, Manner> = {
  Drums: { origin: 'drummer', temperatures: [0.9, 0.85, 0.9], candidates: 4 },
  Bass: { origin: 'band', temperatures: [0.95, 0.7, 0.7], candidates: 4 },
  Lead: { origin: 'band', temperatures: [0.9, 0.7, 0.7], candidates: 6 },
  Melody: { origin: 'band', temperatures: [0.85, 0.7, 0.7], candidates: 4 },
  Pad: { temperatures: [0.9, 0.5, 0.5], candidates: 3 },
  // The corpus has no effects, so all that the network knows of them comes from the rules.
  FX: { origin: 'rules', temperatures: [1.1, 0.7, 0.5], candidates: 3 },
  Vocal: { origin: 'song', temperatures: [0.9, 0.7, 0.7], candidates: 4 },
  Perc: { temperatures: [1, 0.8, 0.8], candidates: 4 },
};

/** The controls of a fairly tight, firm performance in the corpus. */
const DRUMMERS_FEEL = { looseness: 1.5, dynamics: 3.5, loudness: 9 };

export function isPlayedByHand({ plan }: Brief): boolean {
  return STYLES[plan.context.style].loosenessSteps > 0;
}

/** What the network is told. A kit that is played by hand gets a drummer's feel, not a table's. */
export function settingFor(brief: Brief): Setting {
  const { category, controls } = brief.setting;
  const setting = { ...brief.setting, origin: MANNERS[category].origin };
  if (category !== 'Drums') return setting;
  const feel = isPlayedByHand(brief) ? DRUMMERS_FEEL : {};
  // Drummers were recorded alone. Told of chords, the network plays like a programmed kit instead.
  return { ...setting, chords: [], controls: { ...controls, ...feel } };
}
