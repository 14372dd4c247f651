import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { regenerateRow } from '@/src/actions/regenerateRow';
import { Button } from '@/src/components/Button';
import { Field } from '@/src/components/Field';
import { formatCount } from '@/src/components/format';
import { describeMismatch } from '@/src/components/generate/describeMismatch';
import { useArrangementQuestion } from '@/src/components/generate/useArrangementQuestion';
import { Text } from '@/src/components/Text';
import { useProject, useSession } from '@/src/hooks/useSession';
import { isAwaitingTake } from '@/src/project/jobRecords';
import { hasMismatch, mismatchedRows } from '@/src/project/mismatch';
import { loadedClipsInRow } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

const WHAT_A_CHANGE_DOES =
  'Existing clips are stretched to a new tempo, and stay in the key they were made in.';
const WHAT_REGENERATING_DOES = 'Regenerating a row keeps its prompts and seeds.';

function isBeingRegenerated(document: ProjectDocument, row: number): boolean {
  return loadedClipsInRow(document, row)
    .filter((clip) => hasMismatch(clip, document.project))
    .every((clip) => isAwaitingTake(document, clip.id));
}

function MismatchedRow({ row }: { row: number }): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const document = useProject((whole) => whole);
  const [ask, question] = useArrangementQuestion();
  const { name } = document.scenes[row];
  const clips = loadedClipsInRow(document, row);
  const mismatched = clips.filter((clip) => hasMismatch(clip, document.project));
  const isRegenerating = isBeingRegenerated(document, row);

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="rowTitle" fitted>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {`${formatCount(mismatched.length, 'clip')} ${describeMismatch(clips, document.project)}`}
        </Text>
      </View>
      <Button
        label={isRegenerating ? 'Regenerating' : 'Regenerate row'}
        accessibilityLabel={`Regenerate row ${row + 1}, ${name}`}
        kind="plain"
        busy={isRegenerating}
        onPress={() =>
          ask({ clips, subject: name, verb: 'Regenerate', run: () => regenerateRow(session, row) })
        }
      />
      {question}
    </View>
  );
}

/** A change usually affects every row, and this spares a tap and a question for each. */
function RegenerateAll({ rows }: { rows: number[] }): ReactNode {
  const session = useSession();
  const document = useProject((whole) => whole);
  const [ask, question] = useArrangementQuestion();
  const rowsLeft = rows.filter((row) => !isBeingRegenerated(document, row));

  function regenerate(): void {
    ask({
      clips: rowsLeft.flatMap((row) => loadedClipsInRow(document, row)),
      subject: document.project.name,
      verb: 'Regenerate',
      run: () => rowsLeft.forEach((row) => void regenerateRow(session, row)),
    });
  }

  return (
    <>
      <Button label="Regenerate all" disabled={rowsLeft.length === 0} onPress={regenerate} />
      {question}
    </>
  );
}

/** The rows that hold clips from another key or tempo, each with the offer to regenerate it. */
export function MismatchedRows(): ReactNode {
  const rows = useProject(useShallow(mismatchedRows));
  if (rows.length === 0) {
    return (
      <Text variant="caption" tone="secondary">
        {WHAT_A_CHANGE_DOES}
      </Text>
    );
  }
  return (
    <Field
      label="Made in another key or tempo"
      hint={`${WHAT_A_CHANGE_DOES} ${WHAT_REGENERATING_DOES}`}
    >
      {rows.length > 1 && <RegenerateAll rows={rows} />}
      {rows.map((row) => (
        <MismatchedRow key={row} row={row} />
      ))}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.control,
  },
  words: { flexGrow: 1, flexBasis: 140, gap: 2, paddingVertical: 9 },
}));
