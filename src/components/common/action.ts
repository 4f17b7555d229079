/** A labelled button that a component renders for its parent. */
export interface Action {
  label: string;
  onPress: () => void;
}
