export { IncidentScreen as default } from '../../../features/dispatch/incident-screen';
