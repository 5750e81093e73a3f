import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SpeedDial } from "@/model/records";
import { CapTextScale, themedStyles, useTextScale } from "@/ui/appearance";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { radius, space, typeSize } from "@/ui/theme";

// The name starts larger than other text, so it stops growing sooner: where 14 letters fill a line.
const NAME_EMS = 8;

interface EntrySummaryProps {
  entry: SpeedDial;
  width: number;
}

export function EntrySummary({ entry, width }: EntrySummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = Math.min(useTextScale(), width / (NAME_EMS * typeSize.title));
  // The name goes under the code when it would have less room than this beside it.
  const nameWidth = Math.min(emWidth(entry.name), NAME_EMS) * typeSize.title * scale;
  const source = t(entry.sourceContactId ? "detail.picked" : "detail.typed");
  const facts = [entry.jobTitle, entry.company, source].filter((fact) => fact !== null);
  return (
    <View style={styles.summary}>
      <CapTextScale at={scale}>
        <View style={styles.title}>
          <View style={styles.code}>
            <Text digits size="title" weight="medium">
              {entry.code}
            </Text>
          </View>
          <Text
            selectable
            role="heading"
            aria-level={1}
            size="title"
            style={[styles.name, { flexBasis: nameWidth }]}
          >
            {entry.name}
          </Text>
        </View>
        <Text selectable digits>
          {entry.phone}
        </Text>
      </CapTextScale>
      <Text selectable size="caption" tone="muted">
        {facts.map((fact, position) => (
          <Fragment key={position}>
            {position > 0 && "\u00a0· "}
            <Text size="caption" tone="muted">
              {fact}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: space.xs },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: space.md },
  code: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.well,
    borderRadius: radius.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: space.xs },
}));
