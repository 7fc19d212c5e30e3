// react-native-maps has no web implementation, and the web build loads no hosted tiles.
export { PlacePlot as PlaceMap } from './PlacePlot';
