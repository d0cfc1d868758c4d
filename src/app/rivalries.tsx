export { RivalriesScreen as default } from '@/screens/rivalries/rivalries-screen';
