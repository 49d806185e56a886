// On a phone the navigator's `freezeOnBlur` does this, and waits for the slide to end.
export { Fragment as AsleepWhenHidden } from 'react';
