export { DutyCheckScreen as default } from '../../features/duty/duty-check-screen';
