import { useTranslation } from "react-i18next";
import { Button } from "@/ui/button";
import { Card, rowPadding } from "@/ui/card";
import { OpenSettingsButton } from "@/ui/open-settings-button";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";
import { describeLabel } from "./number-label";
import type { AddEntryFlow } from "./use-add-entry";

interface FlowProps {
  flow: AddEntryFlow;
}

interface AddButtonsProps extends FlowProps {
  isSideBySide?: boolean;
}

export function AddButtons({ flow, isSideBySide }: AddButtonsProps) {
  const { t } = useTranslation();
  const style = isSideBySide ? { flex: 1 } : null;
  return (
    <>
      <Button
        label={t("add.pick")}
        pending={flow.pick.isPending}
        onPress={flow.pick.run}
        style={style}
      />
      <Button label={t("add.number")} onPress={flow.addNumber} style={style} />
    </>
  );
}

export function AddEntrySheets({ flow }: FlowProps) {
  const { t } = useTranslation();
  const { step } = flow;
  if (step === null) return null;
  const closing = { onClose: flow.close, onExit: flow.onSheetExit };

  if (step === "options") {
    return (
      <Sheet key="options" title={t("add.title")} {...closing}>
        <AddButtons flow={flow} />
      </Sheet>
    );
  }

  if (typeof step === "string") {
    return (
      <Sheet key="explanation" title={t("add.pick")} {...closing}>
        <Text>{t(`add.${step}`)}</Text>
        <Button variant="filled" label={t("add.manually")} onPress={flow.addNumber} />
        {step === "denied" && <OpenSettingsButton variant="outlined" />}
        {step === "failed" && <Button label={t("common.retry")} onPress={flow.pick.run} />}
      </Sheet>
    );
  }

  return (
    <Sheet key="numbers" title={t("add.chooseNumber")} {...closing}>
      <Text tone="muted">{step.name}</Text>
      <Card>
        {step.numbers.map((number, position) => (
          <Touchable
            key={position}
            onPress={() => flow.chooseNumber(step, number)}
            style={rowPadding}
          >
            <Text digits>{[number.phone, number.extension].filter(Boolean).join(", ")}</Text>
            {number.label ? (
              <Text size="label" tone="muted">
                {describeLabel(t, number.label)}
              </Text>
            ) : null}
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}
