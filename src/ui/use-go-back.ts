import { useNavigation } from "expo-router";

/** Leaves this screen. A second tap does not leave the one beneath it too. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
