export { PublicMapScreen as default } from '../../../features/public-map/public-map-screen';
