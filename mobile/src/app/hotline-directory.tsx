export { HotlineDirectoryScreen as default } from '../features/hotlines/hotlines-screen';
