export { MatchDetailScreen as default } from '@/screens/match-detail/match-detail-screen';
