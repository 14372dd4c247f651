import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { launchScene } from '@/src/actions/launchScene';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { STYLE_LABELS, type StyleId } from '@/src/composer/styleNames';
import { useCore } from '@/src/hooks/useCore';
import { useIsShort } from '@/src/hooks/useIsShort';
import { usePads } from '@/src/hooks/usePadView';
import { useProject, useSession } from '@/src/hooks/useSession';
import { CATEGORIES } from '@/src/music/categories';
import { defaultSceneName } from '@/src/project/newProject';
import { loadedClipsInRow } from '@/src/project/queries';
import { usePalette } from '@/src/theme/usePalette';

import { MARK_SIZES } from './ClipMarks';
import { GridKey } from './GridKey';
import type { GridLayout } from './gridLayout';
import { sceneLabel, sceneView } from './sceneView';
import { WaitingOutline } from './WaitingOutline';

/** A phone's scene button has room for about seven letters. */
const SHORT_STYLE_LABELS: Record<StyleId, string> = {
  ...STYLE_LABELS,
  'drum-and-bass': 'D&B',
  'uk-garage': 'Garage',
  'boom-bap': 'B. bap',
  synthwave: 'Synth',
  reggaeton: 'Regg.',
};

const EMPTY_ROW_ADVICE = 'Tap this row’s pads to fill it, or hold its button to pick a style.';

interface SceneButtonProps {
  row: number;
  layout: GridLayout;
}

export const SceneButton = memo(function SceneButton({ row, layout }: SceneButtonProps): ReactNode {
  const { padSize, nameLines, sceneShare, cornerRadius } = layout;
  const session = useSession();
  const { notices } = useCore();
  const router = useRouter();
  const palette = usePalette();
  const { name, style } = useProject(({ scenes }) => scenes[row]);
  const { state, hasMismatch } = usePads((viewOf) =>
    sceneView(CATEGORIES.map((_, col) => viewOf({ row, col }))),
  );
  const isShort = useIsShort();
  const isRenamed = name !== defaultSceneName(row);
  const nameReplacesIcon = padSize === 'small' && isShort && isRenamed;

  function launch(): void {
    launchScene(session, row);
    if (state === 'empty') notices.show({ tone: 'info', message: EMPTY_ROW_ADVICE });
  }
  const edit = (): void => router.navigate(`/scene?row=${row}`);

  return (
    <GridKey
      testID={`scene-${row}`}
      label={sceneLabel({ name, style }, { state, hasMismatch })}
      actions={[
        { name: 'activate', label: 'Launch', run: launch },
        { name: 'longpress', label: 'Edit scene', run: edit },
      ]}
      onTouchDown={() =>
        session.playback.preload(loadedClipsInRow(session.project.getState(), row))
      }
      onRelease={launch}
      onHold={edit}
      style={{
        flex: sceneShare,
        borderRadius: cornerRadius,
        backgroundColor: state === 'playing' ? palette.accentTint : palette.panel,
      }}
    >
      <View style={[styles.face, styles[padSize]]}>
        {!nameReplacesIcon && (
          <Icon
            name={state === 'playing' ? 'waveform' : 'play'}
            size={padSize === 'large' ? 20 : 16}
            color={state === 'empty' ? palette.faint : palette.accent}
          />
        )}
        {padSize === 'small' ? (
          <View style={styles.smallWords}>
            {isRenamed && (
              <Text
                variant="tiny"
                fitted
                style={nameReplacesIcon && hasMismatch && styles.besideBadge}
              >
                {name}
              </Text>
            )}
            <Text variant="tiny" tone="secondary" fitted adjustsFontSizeToFit>
              {SHORT_STYLE_LABELS[style]}
            </Text>
          </View>
        ) : (
          <View style={styles.words}>
            <Text variant="strongLabel" fitted numberOfLines={nameLines}>
              {name}
            </Text>
            <Text
              variant={padSize === 'large' ? 'value' : 'small'}
              tone="secondary"
              fitted
              adjustsFontSizeToFit
            >
              {STYLE_LABELS[style]}
            </Text>
          </View>
        )}
      </View>
      {hasMismatch && (
        <View style={[styles.badge, padSize === 'small' && styles.cornered]}>
          <Icon name="warning" size={MARK_SIZES[padSize]} color={palette.secondaryText} />
        </View>
      )}
      {state === 'starting' && <WaitingOutline cornerRadius={cornerRadius} />}
    </GridKey>
  );
});

const styles = StyleSheet.create({
  face: { alignSelf: 'stretch', alignItems: 'center' },
  large: { flexDirection: 'row', gap: 9, paddingLeft: 13, paddingRight: 6 },
  medium: { flexDirection: 'row', gap: 5, paddingLeft: 8, paddingRight: 4 },
  small: { gap: 3 },
  words: { flex: 1, gap: 2 },
  smallWords: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 1 },
  badge: { position: 'absolute', top: 5, right: 5 },
  besideBadge: { paddingRight: MARK_SIZES.small + 2 },
  cornered: { top: 2, right: 2 },
});
