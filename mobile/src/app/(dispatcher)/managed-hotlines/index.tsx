export { ManagedHotlinesScreen as default } from '../../../features/hotline-editor/managed-hotlines-screen';
