import { useTranslation } from "react-i18next";
import { describeFailure } from "@/i18n/describe-failure";
import { Message } from "./message";

interface FailureMessageProps {
  error: Error | null;
  /** What failed. The cause and the advice are added. */
  children: string;
}

/** Shows nothing without an error. */
export function FailureMessage({ error, children }: FailureMessageProps) {
  const { t } = useTranslation();
  return error && <Message>{describeFailure(t, children, error)}</Message>;
}
