/** The music that the note model learned from. docs/model-card.md has the same credits. */
export const MUSIC_CREDITS = [
  {
    title: 'Groove MIDI Dataset',
    detail: 'Google Magenta: Gillick, Roberts, Engel, Eck and Bamman. CC BY 4.0.',
  },
  {
    title: 'Freedoom',
    detail: '© Contributors to the Freedoom project, github.com/freedoom. BSD 3-Clause.',
  },
  {
    title: 'OpenGameArt.org',
    detail:
      'Aureolus_Omicron, blitzdoughnuts, Bobjt, Dizzy Crow, Djsedj, Drummyfish, hornpipe2, ' +
      'killerfishred, kirard, Loyalty Freak Music, megupets, messersm, northivanastan, ' +
      'Pro Sensory, tamesu, Umplix and wipics. CC0.',
  },
  { title: 'OpenScore Lieder', detail: 'Gotham and Jonas, github.com/OpenScore/Lieder. CC0.' },
  { title: 'Keynata Commons', detail: 'Keynata, github.com/carf-coder/keynata-commons. CC0.' },
  {
    title: 'WaivOps NRG-CP',
    detail: 'Patchbanks, github.com/patchbanks/WaivOps-NRG-CP. CC BY 4.0.',
  },
];

export const SOFTWARE_CREDITS = [
  { title: 'React Native and Expo', detail: 'Meta and 650 Industries. MIT.' },
  { title: 'Audio API, Reanimated and Gesture Handler', detail: 'Software Mansion. MIT.' },
  { title: 'ONNX Runtime', detail: 'Microsoft. MIT.' },
  { title: 'Tonal, Zod and Zustand', detail: 'Their contributors. MIT.' },
];
