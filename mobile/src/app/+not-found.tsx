export { FirstRouteRedirect as default } from '../features/shell/root-navigator';
