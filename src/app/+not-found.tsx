export { NotFoundScreen as default } from '@/screens/failure/not-found-screen';
