import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import appConfig from '@/app.json';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Page } from '@/src/components/Page';
import { PillGroup } from '@/src/components/PillGroup';
import { Toggle } from '@/src/components/Toggle';
import { useCore } from '@/src/hooks/useCore';
import { APPEARANCES } from '@/src/storage/settings';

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
      <GroupedList heading="App" footnote={`Padbloom ${appConfig.expo.version}`}>
        <ListRow icon="appearance" title="Appearance">
          <PillGroup
            label="Appearance"
            hideLabel
            fillsLine
            options={APPEARANCES}
            value={appearance}
            labelOf={(option) => APPEARANCE_LABELS[option]}
            onChange={(chosen) => void settings.change({ appearance: chosen })}
          />
        </ListRow>
        <ListRow
          icon="controller"
          title="Controllers"
          onPress={() => router.navigate('/controllers')}
        />
        <ListRow icon="credits" title="Credits" onPress={() => router.navigate('/credits')} />
      </GroupedList>
    </Page>
  );
}
