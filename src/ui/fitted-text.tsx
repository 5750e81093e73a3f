import { fitText, type Box } from "./fit";
import { Text, useTypography, type TextProps } from "./text";

interface FittedTextProps extends TextProps {
  box: Box;
  children: string;
}

/** Text as large as the user asked for, or as large as its box allows. */
export function FittedText({ box, ...props }: FittedTextProps) {
  const { size, lines } = fitText(props.children, box, useTypography(props).fontSize);
  return <Text numberOfLines={lines} {...props} size={size} />;
}
