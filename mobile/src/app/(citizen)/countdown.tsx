export { CountdownScreen as default } from '../../features/sos/countdown-screen';
