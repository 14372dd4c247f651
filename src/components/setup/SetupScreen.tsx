import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/src/components/Button';
import { formatBytes } from '@/src/components/format';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { DockedProblem } from '@/src/components/root/DockedProblem';
import { Text } from '@/src/components/Text';
import { useCore } from '@/src/hooks/useCore';
import { useIsShort } from '@/src/hooks/useIsShort';
import { useStorageUsed } from '@/src/hooks/useStorageUsed';
import { GUTTER } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Bloom } from './Bloom';
import { DownloadStatusRow } from './DownloadStatusRow';
import { isUnfinished, useDownload, type DownloadStage } from './useDownload';
import { useDownloadAction } from './useDownloadAction';

const COLUMN_WIDTH = 460;
const ON_ITS_WAY: DownloadStage[] = ['downloading', 'waiting', 'verifying', 'ready'];

function footnoteFor(stage: DownloadStage): string {
  if (stage === 'ready') return 'The model writes your clips from now on, even offline.';
  if (stage === 'unavailable')
    return 'This build has no address to download the model from. The built-in preview engine makes your clips.';
  if (ON_ITS_WAY.includes(stage)) return 'No need to wait. The download goes on while you play.';
  return 'The model writes your clips. Skip it and the built-in preview engine does, until you download it in Settings.';
}

/** The first launch: offers the model, and never makes anyone wait for it. */
export function SetupScreen(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { settings } = useCore();
  const { bundle, stage } = useDownload();
  const action = useDownloadAction();
  const storage = useStorageUsed();
  const isOffered = stage !== 'unavailable';
  const isOnItsWay = ON_ITS_WAY.includes(stage);
  const isShort = useIsShort();

  function leave(): void {
    void settings.change({ hasSeenModelSetup: true });
    router.replace('/');
  }

  return (
    <SafeAreaView style={styles.page}>
      <DockedProblem />
      <View style={styles.column}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scroller}
          contentContainerStyle={[styles.content, isShort && styles.shortContent]}
        >
          <View style={styles.welcome}>
            <Bloom small={isShort} />
            <Text accessibilityRole="header" variant="sidebarTitle" style={styles.centred}>
              Welcome to Padbloom
            </Text>
            <Text
              variant={isShort ? 'caption' : 'body'}
              tone="secondary"
              style={[styles.centred, isShort ? styles.shortPromise : styles.promise]}
            >
              Tap a pad and a loop is made on this device, in key and in time. No cloud, no account
              and no tracking.
            </Text>
          </View>
          <GroupedList heading="Note model" footnote={footnoteFor(stage)}>
            <DownloadStatusRow />
            {isOffered && !isUnfinished(stage) && (
              <ListRow icon="download" title="Size" value={formatBytes(bundle.sizeBytes)} />
            )}
            {isOffered && (
              <ListRow
                icon="storage"
                title="Free space"
                value={storage ? formatBytes(storage.freeBytes) : '…'}
              />
            )}
          </GroupedList>
        </ScrollView>
        <View style={styles.buttons}>
          {action && (
            <Button
              kind={isOnItsWay ? 'secondary' : 'primary'}
              label={action.label}
              onPress={action.run}
              style={isOnItsWay && styles.onCanvas}
            />
          )}
          {isOffered && !isOnItsWay ? (
            <Button kind="plain" label="Skip" onPress={leave} />
          ) : (
            <Button kind="primary" label="Continue" onPress={leave} />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.canvas },
  column: { flex: 1, justifyContent: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  scroller: { flexGrow: 0 },
  content: { gap: 24, padding: GUTTER },
  shortContent: { gap: GUTTER, paddingVertical: 8 },
  welcome: { alignItems: 'center', gap: 12 },
  centred: { textAlign: 'center' },
  promise: { maxWidth: 310 },
  shortPromise: { maxWidth: 260 },
  onCanvas: { backgroundColor: palette.sheet },
  buttons: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
