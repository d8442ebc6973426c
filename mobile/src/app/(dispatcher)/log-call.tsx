export { LogCallScreen as default } from '../../features/calls/log-call-screen';
