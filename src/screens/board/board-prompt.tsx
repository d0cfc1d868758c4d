import { useState, type ReactNode } from 'react';

import { Text } from '@/ui/text';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { useSendCommand } from '../shared/use-send-command';

type Props = Readonly<{ prompt: 'deuce' | 'change_ends'; target: number }>;

/** A one-tap offer. It takes its room from the header's title, so that no button moves. */
export function BoardPrompt({ prompt, target }: Props): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const sendCommand = useSendCommand();

  const [isAccepted, setIsAccepted] = useState(false);

  const { lines, type, testID } = (
    {
      deuce: {
        lines: ['Deuce:', `play to ${target + 1}`],
        type: 'RAISE_TARGET',
        testID: 'raise-target',
      },
      change_ends: { lines: ['Change', 'ends'], type: 'SWAP_SIDES', testID: 'change-ends' },
    } as const
  )[prompt];

  async function acceptOffer(): Promise<void> {
    setIsAccepted(true);
    setIsAccepted(await sendCommand({ type }));
  }

  if (isAccepted) return null;
  return (
    <Touchable
      isRepeatable
      onPress={() => void acceptOffer()}
      testID={testID}
      style={styles.button}
    >
      <Text
        preset="display"
        color={theme.primary.foreground}
        isCentered
        style={isLandscape ? styles.oneLine : styles.twoLines}
      >
        {lines.join(isLandscape ? ' ' : '\n')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: theme.background,
    backgroundColor: theme.primary.background,
  },
  oneLine: { fontSize: 22, paddingHorizontal: SPACE.s },
  twoLines: { fontSize: 15, lineHeight: 18 },
}));
