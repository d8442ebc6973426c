export { StationEditorScreen as default } from '../../../features/fleet/station-editor-screen';
