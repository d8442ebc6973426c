export { RoadClosuresScreen as default } from '../../features/road-closures/road-closures-screen';
