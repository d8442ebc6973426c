export { StationsScreen as default } from '../../../features/fleet/stations-screen';
