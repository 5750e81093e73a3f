import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, shareRow } from "@/ui/button";
import { Card } from "@/ui/card";
import { OpenSettingsButton } from "@/ui/open-settings-button";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { NumberRow } from "./number-row";
import type { AddEntryFlow } from "./use-add-entry";

interface FlowProps {
  flow: AddEntryFlow;
}

export function AddEntrySheets({ flow }: FlowProps) {
  const { t } = useTranslation();
  const { step } = flow;
  if (step === null) return null;
  const closing = { onClose: flow.close, onExit: flow.onSheetExit };

  if (step === "options") {
    return (
      <Sheet key="options" title={t("add.title")} {...closing}>
        <Button label={t("add.pick")} pending={flow.pick.isPending} onPress={flow.pick.run} />
        <Button label={t("add.number")} onPress={flow.addNumber} />
      </Sheet>
    );
  }

  if (typeof step === "string") {
    const waysOn = (
      <>
        {step === "denied" && (
          <View style={shareRow}>
            <OpenSettingsButton variant="outlined" />
          </View>
        )}
        {step === "failed" && (
          <Button label={t("common.retry")} onPress={flow.pick.run} style={shareRow} />
        )}
        <Button
          variant="filled"
          label={t("add.manually")}
          onPress={flow.addNumber}
          style={shareRow}
        />
      </>
    );
    return (
      <Sheet key="explanation" title={t("add.pick")} action={waysOn} {...closing}>
        <Text>{t(`add.${step}`)}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet key="numbers" title={t("add.chooseNumber")} {...closing}>
      {step.name ? <Text tone="muted">{step.name}</Text> : null}
      <Card>
        {step.numbers.map((number, position) => (
          <NumberRow
            key={position}
            number={number}
            onPress={() => flow.chooseNumber(step, number)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
