import type { ReactNode } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/src/components/Text';
import type { ArrangementBlock } from '@/src/project/records';

import { HANDLE_WIDTH } from './timelineSize';

const INDENT = 6;
const ROOM_FOR_NAME = 96;
const ROOM_FOR_A_LETTER = 20;

interface BlockNameProps {
  name: string;
  block: ArrangementBlock;
  width: number;
  isSelected: boolean;
  firstBar: SharedValue<number>;
}

function StayInView({
  block,
  width,
  firstBar,
  children,
}: BlockNameProps & { children: ReactNode }): ReactNode {
  const { startBar, lengthBars } = block;
  const slid = useAnimatedStyle(() => {
    const hiddenWidth = ((firstBar.get() - startBar) / lengthBars) * width;
    return { transform: [{ translateX: clamp(hiddenWidth, 0, width - ROOM_FOR_NAME) }] };
  });
  return <Animated.View style={slid}>{children}</Animated.View>;
}

/** On a long block the name slides along, so that it can be read wherever the song is scrolled to. */
export function BlockName(props: BlockNameProps): ReactNode {
  const { name, width, isSelected } = props;
  const handleWidth = isSelected ? HANDLE_WIDTH : 0;
  if (width - 2 * handleWidth < ROOM_FOR_A_LETTER) return null;
  const text = (
    <Text
      variant="tag"
      fitted
      style={{ paddingLeft: INDENT + handleWidth, paddingRight: handleWidth }}
    >
      {name}
    </Text>
  );
  return width > ROOM_FOR_NAME ? <StayInView {...props}>{text}</StayInView> : text;
}
