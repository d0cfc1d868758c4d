import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { parseGameId } from '@/domain/games/catalog';
import { getRematchSetup } from '@/domain/setup';
import { createBlankForm, createFormFromSetup } from '@/domain/setup-form';
import { useSavedMatch, useSettings } from '@/state/queries';

import { SetupEditor } from './setup-editor';
import { MatchQueryFallback } from '../shared/notices';

function RematchSetup({ matchId }: Readonly<{ matchId: string }>): ReactNode {
  const query = useSavedMatch(matchId);
  if (!query.data) return <MatchQueryFallback query={query} />;
  return <SetupEditor initialForm={createFormFromSetup(getRematchSetup(query.data))} />;
}

export function SetupScreen(): ReactNode {
  const { rematch, game } = useLocalSearchParams<{ rematch?: string; game?: string }>();
  const { lastGameType, optionsByGame } = useSettings();
  if (rematch) return <RematchSetup matchId={rematch} />;
  const gameType = parseGameId(game) ?? lastGameType;
  return <SetupEditor initialForm={createBlankForm(gameType, optionsByGame[gameType])} />;
}
