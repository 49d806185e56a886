/** react-native-maps cannot even be imported in a browser. */
export function PlaceMap(): null {
  return null;
}
