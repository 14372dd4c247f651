import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { APPEARANCES } from '@/src/storage/settings';

import { GroupedList } from '../GroupedList';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { PillGroup } from '../PillGroup';
import { Toggle } from '../Toggle';

import { BufferSizeSettings } from './BufferSizeSettings';
import { ModelSettings } from './ModelSettings';
import { StorageSettings } from './StorageSettings';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { settings } = useCore();
  const { pregenerationOn, appearance } = useStore(settings.store);

  return (
    <Page title="Settings">
      <ModelSettings />
      <GroupedList
        heading="Generation"
        footnote="Makes the pad you are likely to tap next ahead of time, so that it plays at once. It pauses on low battery and in the background."
      >
        <ListRow
          icon="bolt"
          title="Pre-generation"
          trailing={
            <Toggle
              label="Pre-generation"
              value={pregenerationOn}
              onChange={(isOn) => void settings.change({ pregenerationOn: isOn })}
            />
          }
        />
      </GroupedList>
      <BufferSizeSettings />
      <StorageSettings />
      <GroupedList heading="App">
        <ListRow icon="appearance" title="Appearance">
          <PillGroup
            label="Appearance"
            hideLabel
            options={APPEARANCES}
            value={appearance}
            labelOf={(option) => APPEARANCE_LABELS[option]}
            onChange={(chosen) => void settings.change({ appearance: chosen })}
          />
        </ListRow>
        <ListRow
          icon="controller"
          title="Controllers"
          onPress={() => router.push('/controllers')}
        />
        <ListRow icon="credits" title="Credits" onPress={() => router.push('/credits')} />
      </GroupedList>
    </Page>
  );
}
