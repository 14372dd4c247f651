import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { ProblemText } from '@/src/components/ProblemText';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';
import type { Clip } from '@/src/project/records';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

const MARK_SIZE = 20;

interface JobStatusRowProps extends Pick<Clip, 'state' | 'error'> {
  /** Buttons for the end of the row. */
  children?: ReactNode;
}

function Mark({ state }: Pick<Clip, 'state'>): ReactNode {
  const { text, secondaryText, dangerText } = usePalette();
  if (state === 'failed') return <Icon name="warning" size={MARK_SIZE} color={dangerText} />;
  if (state === 'queued') return <Icon name="hourglass" size={MARK_SIZE} color={secondaryText} />;
  return <Spinner size={MARK_SIZE} color={text} />;
}

/** Stands in for a clip that has no take yet. */
export function JobStatusRow({ state, error, children }: JobStatusRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Mark state={state} />
      <View style={styles.words}>
        {state === 'failed' ? (
          <ProblemText message={`Failed. ${error}`} />
        ) : (
          <Text variant="caption" tone="secondary">
            {state === 'queued' ? 'Queued' : 'Generating…'}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.control,
  },
  words: { flexGrow: 1, flexBasis: 190, paddingHorizontal: 12, paddingVertical: 9 },
  buttons: { flexDirection: 'row' },
}));
