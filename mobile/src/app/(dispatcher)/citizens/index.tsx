export { CitizenSearchScreen as default } from '../../../features/review/citizen-search-screen';
