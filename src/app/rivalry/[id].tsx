export { RivalryScreen as default } from '@/screens/rivalry/rivalry-screen';
