export { ResponderLayout as default } from '../../features/assignment/responder-layout';
