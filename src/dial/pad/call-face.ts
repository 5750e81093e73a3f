import { fitText, type Box } from "@/ui/fit";
import { emWidth } from "@/ui/text-width";
import { space } from "@/ui/theme";

export const CALL_BORDER = 2;
export const CALL_ICON = 24;

const NAME_SIZE = 26;
const LARGEST_SCALE = 1.6;

/** The name comes first: the icon and the wide padding go before it wraps or shrinks. */
export function fitCallFace(name: string, button: Box, textScale: number) {
  const wanted = Math.round(NAME_SIZE * Math.min(textScale, LARGEST_SCALE));
  const inner = button.width - 2 * CALL_BORDER;
  const hasIcon = emWidth(name) * wanted <= inner - 2 * space.lg - CALL_ICON - space.md;
  const padding = hasIcon ? space.lg : space.sm;
  const box = { width: inner - 2 * padding, height: button.height - 2 * CALL_BORDER };
  return { ...fitText(name, box, wanted), hasIcon, padding };
}
