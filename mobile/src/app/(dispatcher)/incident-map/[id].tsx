export { IncidentMapScreen as default } from '../../../features/dispatch/incident-map-screen';
