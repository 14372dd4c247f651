import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { VariationChoices } from '@/src/generation/variations';
import { useSession } from '@/src/hooks/useSession';
import { isLoaded, type LoadedClip, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

export interface VariationPicker {
  clips: Clip[];
  /** The first one that is ready, until the user picks another. */
  chosen: LoadedClip | undefined;
  heard: LoadedClip | undefined;
  generate(choices: VariationChoices): void;
  /** Plays it too, but never breaks into a running set unless another is already being heard. */
  choose(clip: LoadedClip): void;
  toggleAudition(clip: LoadedClip): void;
}

/** The candidates for a pad, which last for as long as the component does. */
export function useVariations(pad: Pad): VariationPicker {
  const { generation, playback } = useSession();
  const [variations] = useState(() => generation.variationsFor(pad));
  const [chosenId, setChosenId] = useState<string>();
  const clips = useStore(variations.clips);
  const heardAudioPath = useStore(playback.store, (state) => state.variationAudioPath);

  useEffect(
    () => () => {
      playback.auditionVariation(null);
      variations.clear();
    },
    [playback, variations],
  );

  const ready = clips.filter(isLoaded);
  const heard = ready.find((clip) => clip.audioPath === heardAudioPath);
  return {
    clips,
    chosen: ready.find((clip) => clip.id === chosenId) ?? ready.at(0),
    heard,
    generate(choices) {
      playback.auditionVariation(null);
      variations.generate(choices);
    },
    choose(clip) {
      setChosenId(clip.id);
      const mayPlay = heard !== undefined || !playback.store.getState().isRunning;
      if (mayPlay && heard !== clip) playback.auditionVariation(clip);
    },
    toggleAudition(clip) {
      setChosenId(clip.id);
      playback.auditionVariation(heard === clip ? null : clip);
    },
  };
}
