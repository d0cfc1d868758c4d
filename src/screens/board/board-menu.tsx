import { useState, type ReactNode } from 'react';

import { canUndo } from '@/domain/corrections';
import type { Match, Scoring } from '@/domain/match';
import { getOpponent } from '@/domain/player';
import { canSwitchStarter, getActivePlayer } from '@/domain/turn';
import type { BoardCommand } from '@/state/match-actions';
import { RowCard } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { ModalWindow } from '@/ui/modal-window';
import { LinkRow } from '@/ui/rows';
import { Text } from '@/ui/text';

import { EditMatchDialog } from './edit-match-dialog';
import { DiscardDialog } from '../shared/discard-dialog';
import { MatchLog } from '../shared/match-log';
import { useSendCommand } from '../shared/use-send-command';

const LOG_TITLES: Readonly<Record<Scoring['kind'], string>> = {
  taps: 'Point by point',
  visits: 'Visit by visit',
  rounds: 'Round by round',
};

type Props = Readonly<{ match: Match; onClose: () => void }>;

function MenuPage({ match, onClose }: Props): ReactNode {
  const sendCommand = useSendCommand();
  const [page, setPage] = useState<'menu' | 'log' | 'edit' | 'abandon'>('menu');
  const isCountingLegs = match.gameType === 'darts' && match.scoring.kind === 'taps';
  const logTitle = isCountingLegs ? 'Leg by leg' : LOG_TITLES[match.scoring.kind];

  function sendAndClose(command: BoardCommand): void {
    void sendCommand(command);
    onClose();
  }

  switch (page) {
    case 'log':
      return (
        <Dialog title={logTitle} cancelLabel="Close" onCancel={onClose}>
          {canUndo(match) ? (
            <MatchLog match={match} isNewestFirst />
          ) : (
            <Text>Nothing scored yet.</Text>
          )}
        </Dialog>
      );
    case 'edit':
      return <EditMatchDialog match={match} onClose={onClose} />;
    case 'abandon':
      return <DiscardDialog verb="Abandon" onClose={onClose} />;
    case 'menu':
      return (
        <Dialog title="This match" cancelLabel="Close" onCancel={onClose}>
          <RowCard>
            <LinkRow
              title="Swap sides"
              onPress={() => sendAndClose({ type: 'SWAP_SIDES' })}
              testID="swap-sides"
            />
            {canSwitchStarter(match) && (
              <LinkRow
                title={
                  match.gameType === 'table_tennis'
                    ? 'Change who serves'
                    : 'Change who throws first'
                }
                caption={`Make it ${match.names[getOpponent(getActivePlayer(match))]}`}
                onPress={() => sendAndClose({ type: 'SWITCH_STARTER' })}
                testID="switch-starter"
              />
            )}
            <LinkRow
              title="Edit names and target"
              onPress={() => setPage('edit')}
              testID="edit-match"
            />
            <LinkRow title={logTitle} onPress={() => setPage('log')} testID="open-log" />
            <LinkRow
              title="Abandon match"
              isDestructive
              onPress={() => setPage('abandon')}
              testID="abandon-match"
            />
          </RowCard>
        </Dialog>
      );
  }
}

export function BoardMenu(props: Props): ReactNode {
  return (
    <ModalWindow label="This match" onClose={props.onClose}>
      <MenuPage {...props} />
    </ModalWindow>
  );
}
