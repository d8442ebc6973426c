export { ManagedAlertScreen as default } from '../../../features/alert-desk/managed-alert-screen';
