import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Delete from "lucide-react-native/icons/delete";
import Grip from "lucide-react-native/icons/grip";
import Menu from "lucide-react-native/icons/menu";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import Settings2 from "lucide-react-native/icons/settings-2";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { useColors, useTextScale } from "./appearance";
import { PINNED_SCALE, type Tone } from "./theme";

// One import each: the package's root would add every icon to the bundle.
const GLYPHS = {
  add: Plus,
  back: ArrowLeft,
  backspace: Delete,
  call: Phone,
  chosen: Check,
  clear: X,
  collapse: ChevronUp,
  delete: Trash,
  dial: Grip,
  edit: Pencil,
  expand: ChevronDown,
  list: Menu,
  open: ChevronRight,
  pin: Pin,
  pinned: Pin,
  settings: Settings2,
};

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** It keeps `size` at any text size. */
  isFixed?: boolean;
}

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({ name, tone = "muted", size = 22, isFixed }: IconProps) {
  const Glyph = GLYPHS[name];
  const scaled = Math.round(size * Math.min(useTextScale(), isFixed ? 1 : PINNED_SCALE));
  const color = useColors()[tone];
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={name === "pinned" ? color : "none"}
      size={scaled}
      strokeWidth={1.75}
      style={KEEP_SIZE}
    />
  );
});
