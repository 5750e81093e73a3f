import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Delete from "lucide-react-native/icons/delete";
import Grip from "lucide-react-native/icons/grip";
import Menu from "lucide-react-native/icons/menu";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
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
  delete: Trash,
  dial: Grip,
  edit: Pencil,
  list: Menu,
  open: ChevronRight,
  settings: Settings2,
};

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({ name, tone = "muted", size = 22 }: IconProps) {
  const Glyph = GLYPHS[name];
  const scaled = Math.round(size * Math.min(useTextScale(), PINNED_SCALE));
  return (
    <Glyph
      aria-hidden
      color={useColors()[tone]}
      size={scaled}
      strokeWidth={1.75}
      style={KEEP_SIZE}
    />
  );
});
