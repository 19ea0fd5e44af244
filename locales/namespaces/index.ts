// Each export is an i18next namespace. In alphabetical order.
export { activity } from './activity';
export { agents } from './agents';
export { auth } from './auth';
export { chat } from './chat';
export { common } from './common';
export { files } from './files';
export { images } from './images';
export { maps } from './maps';
export { models } from './models';
export { notes } from './notes';
export { settings } from './settings';
export { status } from './status';
export { store } from './store';
export { usage } from './usage';
export { voice } from './voice';
