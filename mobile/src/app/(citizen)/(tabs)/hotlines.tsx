export { HotlinesTabScreen as default } from '../../../features/hotlines/hotlines-screen';
