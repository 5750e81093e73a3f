import type { TouchableProps } from "./touchable";

export function useSteadyTap<Subject>(
  subject: Subject | undefined,
  onTap: (subject: Subject) => void,
): Pick<TouchableProps, "subject" | "ignoresSwipes" | "onPress"> {
  return { subject, ignoresSwipes: true, onPress: () => subject && onTap(subject) };
}
