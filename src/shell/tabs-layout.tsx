import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View, type ViewProps } from "react-native";
import { CapTextScale, themedStyles, useTextScale } from "@/ui/appearance";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { COLUMN_WIDTH, space, TAB_BAR_HEIGHT, typeSize } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";

const TABS = [
  { route: "index", name: "dial" },
  { route: "list", name: "list" },
  { route: "settings", name: "settings" },
] as const;

// iOS has no trait for "tab" or "tablist". VoiceOver reads the buttons in a "tabbar" as tabs, but a
// role alone does not keep that view from being flattened away.
const ROLES: { bar: ViewProps; tab: Pick<ViewProps, "role"> } =
  Platform.OS === "ios"
    ? { bar: { accessibilityRole: "tabbar", collapsable: false }, tab: { role: "button" } }
    : { bar: { role: "tablist" }, tab: { role: "tab" } };

const ICON_ROOM = 30;
const LARGEST_SCALE = 1.5;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useTextScale();
  const { left, right, bottom } = insets;
  const barWidth = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH);
  const tabWidth = barWidth / TABS.length - space.xs;
  const labelWidth =
    Math.max(...TABS.map(({ name }) => emWidth(t(`tabs.${name}`)))) * typeSize.label;
  const showsIcons = (labelWidth + ICON_ROOM) * scale <= tabWidth && scale <= LARGEST_SCALE;
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View style={styles.hairline} />
      <View {...ROLES.bar} style={styles.tabs}>
        <CapTextScale at={Math.min(LARGEST_SCALE, tabWidth / labelWidth)}>
          {TABS.map(({ route, name }) => {
            const isCurrent = state.routes[state.index]?.name === route;
            const tone = isCurrent ? "text" : "muted";
            return (
              <Touchable
                key={name}
                testID={`tab-${name}`}
                {...ROLES.tab}
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(route)}
                style={[styles.tab, isCurrent && styles.current]}
              >
                {showsIcons && <Icon name={name} tone={tone} size={20} />}
                <Text
                  size="label"
                  tone={tone}
                  weight={isCurrent ? "medium" : "regular"}
                  numberOfLines={1}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </CapTextScale>
      </View>
    </View>
  );
}

export function TabsLayout() {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: "center", backgroundColor: colors.page },
  hairline: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: COLUMN_WIDTH, height: TAB_BAR_HEIGHT },
  tab: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  current: { borderTopColor: colors.text },
}));
