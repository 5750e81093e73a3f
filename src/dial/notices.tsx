import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallMessage } from "@/calling/call-message";
import { useCallProblem } from "@/calling/calls";
import { isEmergencyCode } from "@/calling/emergency";
import { CapTextScale, themedStyles } from "@/ui/appearance";
import { FittedText } from "@/ui/fitted-text";
import { PINNED_SCALE, space, TARGET, type Tone } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";
import { callFromDial, useDial } from "./dial-store";
import type { DialLayout } from "./layout";

interface OfferProps {
  testID: string;
  label: string;
  tone: Tone;
  width: number;
  onPress(): void;
}

function Offer({ label, tone, width, ...props }: OfferProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.offer} {...props}>
      <FittedText
        box={{ width: width - 2 * space.sm, height: TARGET + space.sm }}
        size="label"
        weight="medium"
        tone={tone}
        style={styles.label}
      >
        {label}
      </FittedText>
    </Touchable>
  );
}

interface NoticesProps {
  layout: DialLayout;
}

export function Notices({ layout: { width, upperHeight } }: NoticesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, matches } = useDial();
  const problem = useCallProblem();
  const isFree = code !== "" && matches[0]?.kind !== "exact";
  if (!isFree && !problem) return null;

  const isEmergency = isEmergencyCode(code);
  const offerWidth = isEmergency ? width / 2 : width;
  // A sliver of a row beside an offer would turn a near miss into a call.
  const minHeight = upperHeight < 2 * TARGET ? upperHeight : 0;
  return (
    <View style={[styles.notices, { minHeight }]}>
      <CapTextScale at={PINNED_SCALE}>
        {problem && <CallMessage problem={problem} />}
        {isFree && (
          <View style={styles.offers}>
            {isEmergency && (
              <Offer
                testID="open-dialer"
                label={t("dial.openDialer")}
                tone="warning"
                width={offerWidth}
                onPress={() => callFromDial({ id: null, phone: code })}
              />
            )}
            <Offer
              testID="create-offer"
              label={t("dial.create", { code })}
              tone="accent"
              width={offerWidth}
              onPress={() => router.navigate({ pathname: "/edit", params: { code } })}
            />
          </View>
        )}
      </CapTextScale>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notices: { borderTopColor: colors.hairline, borderTopWidth: 1 },
  offers: { flexDirection: "row", flexGrow: 1 },
  offer: { flex: 1, justifyContent: "center", paddingHorizontal: space.sm },
  label: { textAlign: "center" },
}));
