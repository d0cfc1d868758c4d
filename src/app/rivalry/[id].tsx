import { createLazyScreen } from '@/screens/lazy-screens';

export default createLazyScreen('RivalryScreen');
