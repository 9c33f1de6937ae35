import type { Feature } from '../../state/feature';

export const editorFeature: Feature = {};
