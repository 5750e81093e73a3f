import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { SectionTitle, Text } from "@/ui/text";
import { space } from "@/ui/theme";

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface EntryGroupProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, at: number) => ReactNode;
}

/** A titled card of the entries that a preview names: the first few, and more on request. */
export function EntryGroup<Item>({ title, items, renderItem }: EntryGroupProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      <Card>{items.slice(0, shown).map(renderItem)}</Card>
      {items.length > shown && (
        <Button
          variant="link"
          label={t("preview.showMore")}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

interface NamedEntryProps extends PropsWithChildren {
  /** Either may be empty. */
  code: string;
  name: string;
}

export function NamedEntry({ code, name, children }: NamedEntryProps) {
  const { t } = useTranslation();
  const parts = [code && t("preview.code", { code }), name];
  return (
    <View style={styles.row}>
      <Text size="label" weight="medium">
        {parts.filter(Boolean).join(", ")}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
