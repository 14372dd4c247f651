import { button, createProject, hold, pad } from '@/e2e/helpers/app';
import { fillTheDisk } from '@/e2e/helpers/storage';

import type { WalkThrough } from './scene';

/** Problems where there is least room: beside the download chip, in a tall sheet, by the sidebar. */
export const walkThrough: WalkThrough = async (page, capture) => {
  await page.goto('/');
  await button(page, 'Download').click();
  await button(page, 'Pause').click();
  await button(page, 'Skip').click();
  await createProject(page);

  await fillTheDisk(page);
  await pad(page, 3, 7).click();
  await button(page, /^Perc row 4, Failed/).waitFor();
  await capture('problem-beside-download');

  await hold(pad(page, 3, 7));
  await button(page, 'Generate').click();
  await capture('problem-in-tall-sheet');
  await button(page, 'Close').click();

  await button(page, /^(Show projects|Projects)$/).click();
  await capture('problem-beside-projects');
};
