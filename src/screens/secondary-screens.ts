// The screens that playing a match does not need. They form one chunk, because Metro moves code
// that several chunks share, such as FlashList, into the first load.
export { HistoryScreen } from './history/history-screen';
export { MatchDetailScreen } from './match-detail/match-detail-screen';
export { RivalriesScreen } from './rivalries/rivalries-screen';
export { RivalryScreen } from './rivalry/rivalry-screen';
export { RulesScreen } from './rules/rules-screen';
export { SettingsScreen } from './settings/settings-screen';
