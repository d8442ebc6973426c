export { AssignmentScreen as default } from '../../features/assignment/assignment-screen';
