import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLoaded } from '@/src/project/queries';

import { JobStatusRow } from './JobStatusRow';
import type { VariationPicker } from './useVariations';
import { VariationRow } from './VariationRow';

interface VariationListProps {
  variations: VariationPicker;
  /** Called once, when the list first has a place in the sheet. */
  onAppear(): void;
}

export function VariationList({ variations, onAppear }: VariationListProps): ReactNode {
  const hasAppeared = useRef(false);

  function onLayout(): void {
    if (!hasAppeared.current) onAppear();
    hasAppeared.current = true;
  }

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label="Results"
      onLayout={onLayout}
      style={styles.list}
    >
      {variations.clips.map((clip, index) =>
        isLoaded(clip) ? (
          <VariationRow
            key={clip.id}
            clip={clip}
            number={index + 1}
            isChosen={clip === variations.chosen}
            isHeard={clip === variations.heard}
            onChoose={() => variations.choose(clip)}
            onToggleAudition={() => variations.toggleAudition(clip)}
          />
        ) : (
          <JobStatusRow key={clip.id} state={clip.state} error={clip.error} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });
