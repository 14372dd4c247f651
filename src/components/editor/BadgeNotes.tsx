import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/icons';
import { Text } from '@/src/components/Text';
import { usePadView } from '@/src/hooks/usePadView';
import { useProject } from '@/src/hooks/useSession';
import type { Clip } from '@/src/project/records';
import { usePalette } from '@/src/theme/usePalette';

import { mismatchNote } from './wording';

const SOURCE_NOTES = {
  preview: 'Made by the preview engine. You can upgrade it once the model is ready.',
  upgrade: 'Made by the preview engine. Upgrade regenerates it with the model.',
};

function BadgeNote({ badge, text }: { badge: IconName; text: string }): ReactNode {
  const { secondaryText } = usePalette();
  return (
    <View style={styles.note}>
      <View style={styles.badge}>
        <Icon name={badge} size={15} color={secondaryText} />
      </View>
      <Text variant="caption" tone="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Says what the badges on the clip's pad mean. */
export function BadgeNotes({ clip }: { clip: Clip }): ReactNode {
  const mismatch = useProject(({ project }) => mismatchNote(clip, project));
  const { sourceBadge } = usePadView(clip);
  if (mismatch === null && sourceBadge === null) return null;
  return (
    <View style={styles.notes}>
      {mismatch !== null && <BadgeNote badge="warning" text={mismatch} />}
      {sourceBadge !== null && <BadgeNote badge="sparkles" text={SOURCE_NOTES[sourceBadge]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 8 },
  note: { flexDirection: 'row', gap: 8 },
  badge: { paddingTop: 2 },
  text: { flex: 1 },
});
