export { HotlineFormScreen as default } from '../../../features/hotline-editor/hotline-form-screen';
