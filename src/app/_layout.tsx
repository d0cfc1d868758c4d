export { Navigator as default, navigatorSettings as unstable_settings } from '@/screens/navigator';
