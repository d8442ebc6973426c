export { SendingScreen as default } from '../../../features/sos/sending-screen';
