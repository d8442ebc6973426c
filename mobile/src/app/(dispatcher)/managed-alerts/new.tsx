export { AlertEditor as default } from '../../../features/alert-desk/alert-editor';
