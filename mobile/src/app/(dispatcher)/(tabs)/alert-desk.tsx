export { AlertDeskScreen as default } from '../../../features/alert-desk/alert-desk-screen';
