export { redirectSystemPath } from '../features/sos/external-links';
