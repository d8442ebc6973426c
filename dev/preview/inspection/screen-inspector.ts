import type { ScreenInspector } from '@dispatch/dev/fakes/preview-phone';
import { findActionProblems } from './action-problems';
import { findTextProblems } from './text-problems';
import { createTextScaler } from './text-scale';

export function createScreenInspector(): ScreenInspector {
  const scaleText = createTextScaler();
  let textScale = 1;
  return {
    setTextScale(scale) {
      textScale = scale;
      scaleText(scale);
    },
    findProblems: () => [...new Set([...findTextProblems(textScale), ...findActionProblems()])],
  };
}
