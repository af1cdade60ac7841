import { FlatList } from "react-native";

// FlatList takes a render function in renderScrollComponent, where FlashList takes a component.
export function FlashList(props) {
  return <FlatList {...props} renderScrollComponent={undefined} />;
}
