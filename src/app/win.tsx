export { WinScreen as default } from '@/screens/win/win-screen';
