// Nothing in the browser uses a gesture, and the library would bring 1 MB of script with it.
export { View as GestureRoot } from 'react-native';
