export { OfficeNumbersScreen as default } from '../../features/hotline-editor/office-numbers-screen';
