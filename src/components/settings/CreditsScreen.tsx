import type { ReactNode } from 'react';

import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Page } from '@/src/components/Page';

import { MUSIC_CREDITS, SOFTWARE_CREDITS } from './credits';

export function CreditsScreen(): ReactNode {
  return (
    <Page title="Credits">
      <GroupedList
        heading="The model learned from"
        footnote="The model learned from notes only. Every sound in Padbloom is synthesised on this device."
      >
        {MUSIC_CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </GroupedList>
      <GroupedList heading="Built with">
        {SOFTWARE_CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </GroupedList>
    </Page>
  );
}
