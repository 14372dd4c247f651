import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Field } from '@/src/components/Field';
import { Text } from '@/src/components/Text';
import type { StyleId } from '@/src/composer/styleNames';
import { useProject } from '@/src/hooks/useSession';
import { chordName } from '@/src/music/chordNames';
import { changeSceneStyle } from '@/src/project/gridEdits';
import { keyOf } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';
import { themedStyles } from '@/src/theme/themedStyles';

const HINT = 'One a bar. A row keeps its chords while it holds clips that follow them.';

function chordNamesOf({ project, scenes }: ProjectDocument, row: number): string[] {
  return scenes[row].chords[project.keyMode].map((chord) => chordName(chord, keyOf(project)));
}

/** The chords that the row will have once it is saved with this style, written as on a chart. */
export function RowChords({ row, style }: { row: number; style: StyleId }): ReactNode {
  const styles = useStyles();
  const names = useProject(
    useShallow((document) => chordNamesOf(changeSceneStyle(row, style)(document), row)),
  );
  return (
    <Field label="Chords" hint={HINT}>
      <View accessible aria-label={`Chords: ${names.join(', ')}`} style={styles.chart}>
        {names.map((name, bar) => (
          <View key={bar} style={styles.bar}>
            <Text variant="rowTitle" fitted adjustsFontSizeToFit>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexDirection: 'row', borderRightWidth: 1.5, borderColor: palette.track },
  bar: {
    flex: 1,
    paddingLeft: 10,
    paddingVertical: 8,
    borderLeftWidth: 1.5,
    borderColor: palette.track,
  },
}));
