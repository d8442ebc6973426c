export { SignUpScreen as default } from '../../features/profile/sign-up-screen';
