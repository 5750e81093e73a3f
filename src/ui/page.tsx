import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CapTextScale, themedStyles } from "./appearance";
import { IconButton } from "./button";
import { Text } from "./text";
import { COLUMN_WIDTH, PINNED_SCALE, space, TARGET } from "./theme";

interface PageProps extends PropsWithChildren {
  isFullWidth?: boolean;
}

/** A screen's centred column, clear of the status bar. */
export function Page({ isFullWidth, children }: PageProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, !isFullWidth && styles.reading]}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  /** Left out where the page has a heading of its own. */
  title?: string;
  onBack?(): void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CapTextScale at={PINNED_SCALE}>
      <View style={[styles.header, !title && styles.untitled]}>
        {onBack && (
          <IconButton
            testID="back"
            icon="back"
            label={t("common.back")}
            onPress={onBack}
            style={styles.back}
          />
        )}
        {title && (
          <Text role="heading" aria-level={1} size={onBack ? "lead" : "title"} style={styles.title}>
            {title}
          </Text>
        )}
        {action}
      </View>
    </CapTextScale>
  );
}

export const pageContent = { padding: space.lg, paddingTop: space.sm, gap: space.lg };

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%" },
  reading: { maxWidth: COLUMN_WIDTH },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.lg,
  },
  untitled: { minHeight: TARGET, justifyContent: "space-between" },
  back: { marginStart: -space.md },
  title: { flex: 1 },
}));
