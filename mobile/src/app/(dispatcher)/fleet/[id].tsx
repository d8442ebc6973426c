export { UnitEditorScreen as default } from '../../../features/fleet/unit-editor-screen';
