// Gestures need no root view in a browser, and importing one would delay the first screen.
export { Fragment as GestureRoot } from 'react';
