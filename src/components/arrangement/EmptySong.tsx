import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/src/components/EmptyState';
import type { IconName } from '@/src/components/icons';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject, useSession } from '@/src/hooks/useSession';
import { loadedClips } from '@/src/project/queries';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { HEADER_HEIGHT, type TimelineSize } from './timelineSize';

function Invitation({ icon }: { icon?: IconName }): ReactNode {
  const router = useRouter();
  const projectId = useProject((document) => document.project.id);
  const hasClips = useProject((document) => loadedClips(document).length > 0);
  const openGrid = { label: 'Open the grid', run: () => router.navigate(`/project/${projectId}`) };
  return (
    <EmptyState
      icon={icon}
      title="Drag scenes here to build a song"
      message={
        hasClips
          ? 'Or tap one to add it at the end. Record writes what you play on the grid.'
          : 'Make a few clips first. Each row of the grid is a scene.'
      }
      action={hasClips ? undefined : openGrid}
    />
  );
}

function RecordingUnderWay({ icon }: { icon?: IconName }): ReactNode {
  const { playback } = useSession();
  return (
    <EmptyState
      icon={icon}
      title="Recording the grid"
      message="What you play appears here when you finish."
      action={{ label: 'Finish recording', run: () => playback.setRecording(false) }}
    />
  );
}

export function EmptySong({ size }: { size: TimelineSize }): ReactNode {
  const styles = useStyles();
  const isRecording = usePlayback((state) => state.recording === 'on');
  const icon = size.hiddenHeight > 0 ? undefined : 'arrange';
  return (
    <View style={[styles.overLanes, { left: size.labelsWidth }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.card}>
        {isRecording ? <RecordingUnderWay icon={icon} /> : <Invitation icon={icon} />}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  overLanes: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    maxWidth: '100%',
    borderRadius: RADIUS.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
    backgroundColor: palette.sheet,
  },
}));
