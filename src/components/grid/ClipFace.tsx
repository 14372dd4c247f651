import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PadView } from '@/src/actions/padView';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Waveform } from '@/src/components/Waveform';
import { usePeaks } from '@/src/hooks/usePeaks';
import { isSounding, isWaitingForBar } from '@/src/playback/playStates';
import { playedBars, type LoadedClip } from '@/src/project/queries';
import { withOpacity } from '@/src/theme/colors';
import { usePalette } from '@/src/theme/usePalette';

import { ClipMarks, MARK_SIZES } from './ClipMarks';
import type { GridLayout } from './gridLayout';
import { LoopProgress } from './LoopProgress';
import { smallPadPeaks } from './smallPadPeaks';
import { WaitingOutline } from './WaitingOutline';

const LIT_WAVEFORM_OPACITY = 0.78;
const NAME_LINE_HEIGHT = 14;

interface ClipFaceProps {
  clip: LoadedClip;
  view: PadView;
  layout: GridLayout;
}

/** A pad that holds a clip. */
export function ClipFace({
  clip,
  view,
  layout: { padSize, nameLines, cornerRadius },
}: ClipFaceProps): ReactNode {
  const palette = usePalette();
  const peaks = usePeaks(clip.audioPath);
  const { fill, onFill } = palette.columns[clip.col];
  const isLit = isSounding(view.playback);
  const ink = isLit ? onFill : palette.text;

  const marks = (
    <ClipMarks
      view={view}
      bars={playedBars(clip)}
      padSize={padSize}
      ink={ink}
      quietInk={isLit ? onFill : palette.secondaryText}
    />
  );

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles[padSize]]}>
        {padSize === 'small' ? (
          marks
        ) : (
          <View style={styles.heading}>
            <Text
              variant="tag"
              color={ink}
              fitted
              numberOfLines={nameLines}
              style={[styles.name, { minHeight: nameLines * NAME_LINE_HEIGHT }]}
            >
              {clip.name}
            </Text>
            {padSize === 'large' && marks}
          </View>
        )}
        <View style={styles.middle}>
          <Waveform
            peaks={padSize === 'small' ? smallPadPeaks(peaks, clip) : peaks}
            reversed={clip.reversed}
            color={isLit ? withOpacity(onFill, LIT_WAVEFORM_OPACITY) : fill}
            style={[styles.waveform, padSize === 'small' && styles.smallWaveform]}
          />
        </View>
        {padSize === 'medium' && marks}
        {padSize === 'small' && (
          <View style={styles.foot}>
            {view.hasMismatch && <Icon name="warning" size={MARK_SIZES.small} color={ink} />}
          </View>
        )}
      </View>
      {(isLit || view.isAuditioning) && (
        <LoopProgress clipId={clip.id} color={isLit ? palette.padProgress : fill} />
      )}
      {isWaitingForBar(view.playback) && <WaitingOutline cornerRadius={cornerRadius} />}
    </>
  );
}

const styles = StyleSheet.create({
  large: { gap: 8, padding: 8, paddingTop: 7, paddingBottom: 10 },
  medium: { gap: 3, padding: 6 },
  small: { gap: 1, paddingHorizontal: 4, paddingTop: 2, paddingBottom: 4 },
  foot: { minHeight: 5, alignItems: 'flex-end' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1, lineHeight: NAME_LINE_HEIGHT },
  middle: { flex: 1, justifyContent: 'center' },
  waveform: { flex: 1, maxHeight: 40 },
  smallWaveform: { maxHeight: 26 },
});
