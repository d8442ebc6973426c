import { startPreviewPhone } from './start-preview-phone';
import { startWorkbench } from './workbench/workbench';

// The workbench and the browser tests put a phone's configuration in its window's name.
if (window.name.startsWith('{')) startPreviewPhone(JSON.parse(window.name));
else void startWorkbench(String(process.env.EXPO_PUBLIC_WORKBENCH_API_URL));
