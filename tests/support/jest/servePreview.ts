export { ensurePreviewIsServed as default } from '../e2e/previewServer';
