import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QUERY_LIMIT } from "@/search/query";
import { IconButton } from "@/ui/button";
import { Input } from "@/ui/field";
import { space, TARGET } from "@/ui/theme";

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Input
        testID="search-field"
        label={t("list.searchLabel")}
        placeholder={t("list.search")}
        value={query}
        maxLength={QUERY_LIMIT}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="clear"
          label={t("list.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center", marginHorizontal: space.lg, marginBottom: space.sm },
  input: { paddingEnd: TARGET },
  clear: { position: "absolute", end: 0 },
});
